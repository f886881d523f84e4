import { useMemo } from 'react';
import { AppRoot } from './src/AppRoot';
import { ProBanner } from './src/components/ProBanner';
import { nativeServices, type LaunchProps } from './src/native/nativeServices';
import { unavailableBilling } from './src/native/unavailableBilling';

export const App = ({ apiUrl }: LaunchProps) => {
  const platform = useMemo(
    () => ({
      ...nativeServices,
      apiUrl,
      billing: unavailableBilling,
      AdBanner: ProBanner,
    }),
    [apiUrl],
  );
  return <AppRoot platform={platform} />;
};
