// The entry of debug builds: the phone's own services, with a fake store and a placeholder ad.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { AppRoot } from '../../src/AppRoot';
import {
  nativeServices,
  type LaunchProps,
} from '../../src/native/nativeServices';
import { createFakeBilling } from '../standIns/fakeBilling';
import { PlaceholderAdBanner } from '../standIns/PlaceholderAdBanner';

const billing = createFakeBilling(createAsyncStorage('storeAccount'));

const DevApp = ({ apiUrl }: LaunchProps) => {
  const platform = useMemo(
    () => ({
      ...nativeServices,
      apiUrl,
      billing,
      AdBanner: PlaceholderAdBanner,
    }),
    [apiUrl],
  );
  return <AppRoot platform={platform} />;
};

AppRegistry.registerComponent(appName, () => DevApp);
