import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';
import type { Permissions } from '../services/platform';

const CAMERA =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

export const createPermissions = (): Permissions => {
  // On Android, `check` reports a refused permission and a never requested one alike.
  let wasRefused = false;

  return {
    checkCamera: async () => {
      const result = await check(CAMERA);
      if (result === RESULTS.GRANTED) {
        return 'granted';
      }
      return result === RESULTS.DENIED && !wasRefused
        ? 'undetermined'
        : 'denied';
    },
    requestCamera: async () => {
      wasRefused = (await request(CAMERA)) !== RESULTS.GRANTED;
      return wasRefused ? 'denied' : 'granted';
    },
    openSettings: () => openSettings('application'),
  };
};
