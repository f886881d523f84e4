import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { version } from '../../package.json';
import type {
  Keychain,
  Permissions,
  PlatformServices,
} from '../../src/services/platform';
import { createFakeBilling } from '../standIns/fakeBilling';
import { PlaceholderAdBanner } from '../standIns/PlaceholderAdBanner';
import { deviceState } from './deviceState';
import { connectivity, network } from './network';
import { loadPhotoFiles } from './photoFiles';
import { documents, gallery } from './pickers';
import { SampleCamera } from './SampleCamera';

const TOKEN_KEY = 'keychain.token';

export const appStorage = createAsyncStorage('waxfolio');
export const billing = createFakeBilling(createAsyncStorage('storeAccount'));

export const keychain: Keychain = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const permissions: Permissions = {
  checkCamera: async () => deviceState.getState().cameraPermission,
  requestCamera: async () => {
    const { cameraPermission, cameraPromptAnswer } = deviceState.getState();
    if (cameraPermission === 'undetermined') {
      deviceState.setState({ cameraPermission: cameraPromptAnswer });
    }
    return deviceState.getState().cameraPermission;
  },
  // The user allows the camera in the system settings and returns to the app.
  openSettings: async () => {
    deviceState.setState({ cameraPermission: 'granted' });
    document.dispatchEvent(new Event('visibilitychange'));
  },
};

export const createPreviewPlatform = async (): Promise<PlatformServices> => ({
  apiUrl: import.meta.env.API_URL,
  network,
  Camera: SampleCamera,
  gallery,
  permissions,
  keychain,
  storage: appStorage,
  photoFiles: await loadPhotoFiles(),
  documents,
  connectivity,
  haptics: { trigger: () => {} },
  device: {
    getId: async () => deviceState.getState().deviceId,
    getLanguageTags: () => [...navigator.languages],
    getCurrencyCodes: () => ['USD'],
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    getAppVersion: () => version,
  },
  billing,
  AdBanner: PlaceholderAdBanner,
});
