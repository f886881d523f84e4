import { AxiosError } from 'axios';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import uuid from 'react-native-uuid';
import { createFakeBilling } from '../../dev/standIns/fakeBilling';
import { PlaceholderAdBanner } from '../../dev/standIns/PlaceholderAdBanner';
import type {
  CameraProps,
  Network,
  PermissionStatus,
  PlatformServices,
} from '../../src/services/platform';
import {
  createMemoryKeychain,
  createMemoryPhotoFiles,
  createMemoryStorage,
} from './memoryStorage';

export const createIdleSocket: Network['openSocket'] = () => ({
  onopen: null,
  onmessage: null,
  onclose: null,
  send: () => {},
  close: () => {},
});

const unreachableNetwork: Network = {
  httpAdapter: async config => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  },
  openSocket: createIdleSocket,
};

/**
 * One device, entirely in memory. Pass the same `platform` to a second render or a second set of
 * stores to restart the app. `controls` is what the user does outside the app.
 */
export const createMemoryPlatform = (
  overrides: Partial<PlatformServices> = {},
) => {
  const deviceId = uuid.v4();
  const billing = createFakeBilling(createMemoryStorage());
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const controls = {
    /** The URI, and so the content, of the next photo from the camera or gallery. */
    photoUri: 'memory://camera/base',
    cameraPermission: 'granted' as PermissionStatus,
    sharedFiles: new Map<string, string>(),
    configurePurchases: billing.configurePurchases,
    setOnline: (nextIsOnline: boolean) => {
      isOnline = nextIsOnline;
      connectivityListeners.forEach(listener => listener(isOnline));
    },
  };

  const takePhoto = async () => ({ uri: controls.photoUri });

  const Camera = ({ ref, style }: CameraProps) => {
    useImperativeHandle(ref, () => ({ capturePhoto: takePhoto }));
    return <View testID="camera" style={style} />;
  };

  const platform: PlatformServices = {
    apiUrl: 'http://127.0.0.1',
    network: unreachableNetwork,
    Camera,
    gallery: { pickPhoto: takePhoto },
    permissions: {
      checkCamera: async () => controls.cameraPermission,
      requestCamera: async () => controls.cameraPermission,
      openSettings: async () => {},
    },
    keychain: createMemoryKeychain(),
    storage: createMemoryStorage(),
    photoFiles: createMemoryPhotoFiles(),
    documents: {
      pickCsv: async () => null,
      shareCsv: async (fileName, content) => {
        controls.sharedFiles.set(fileName, content);
      },
    },
    connectivity: {
      subscribe: listener => {
        connectivityListeners.add(listener);
        listener(isOnline);
        return () => connectivityListeners.delete(listener);
      },
    },
    haptics: { trigger: () => {} },
    device: {
      getId: async () => deviceId,
      getLanguageTags: () => ['en-US'],
      getCurrencyCodes: () => ['USD'],
      getTimeZone: () => 'UTC',
      getAppVersion: () => '1.0',
    },
    billing,
    AdBanner: PlaceholderAdBanner,
    ...overrides,
  };

  return { platform, controls };
};
