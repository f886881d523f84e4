import uuid from 'react-native-uuid';
import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { PermissionStatus } from '../../src/services/platform';

export const EMPTY_TABLE_IMAGE = 'no-card-front.jpg';

/** The simulated phone and its surroundings, which outlive a reload and a reinstall. */
export interface DeviceState {
  deviceId: string;
  /** The file in dev/samples that is under the camera. */
  cameraImage: string;
  cameraPermission: PermissionStatus;
  cameraPromptAnswer: 'granted' | 'denied';
  /** The camera's session fails, as when another app holds it. */
  isCameraBusy: boolean;
  isAirplaneMode: boolean;
}

export const deviceState = createStore<DeviceState>()(
  persist(
    (): DeviceState => ({
      deviceId: uuid.v4(),
      cameraImage: EMPTY_TABLE_IMAGE,
      cameraPermission: 'undetermined',
      cameraPromptAnswer: 'granted',
      isCameraBusy: false,
      isAirplaneMode: false,
    }),
    { name: 'device' },
  ),
);

// `persist` writes on a change only, and the first device id must survive a reload.
deviceState.setState({});
