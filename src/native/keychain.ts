import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../services/platform';

const service = 'app.waxfolio.session';

export const keychain: Keychain = {
  getToken: async () => {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  setToken: async token => {
    const result = await setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the token of ${service}.`);
    }
  },
  clearToken: async () => {
    await resetGenericPassword({ service });
  },
};
