import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary, ToastHost } from './components';
import { I18nProvider, selectLocale } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { CrossingToast } from './screens/watchlist/CrossingToast';
import {
  PlatformProvider,
  usePlatform,
  type PlatformServices,
} from './services/platform';
import { useSettings } from './stores/hooks';
import { getDefaultSettings, type Settings } from './stores/settingsStore';
import { StoresProvider } from './stores/StoresProvider';
import { ThemeProvider } from './theme';

interface AppRootProps {
  platform: PlatformServices;
}

// The outer Presentation has the device's defaults, for a failure to load the user's settings.
export const AppRoot = ({ platform }: AppRootProps) => (
  <PlatformProvider value={platform}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Presentation settings={getDefaultSettings(platform.device)}>
        <StoresProvider platform={platform}>
          <LoadedApp />
        </StoresProvider>
      </Presentation>
    </SafeAreaProvider>
  </PlatformProvider>
);

const LoadedApp = () => (
  <Presentation settings={useSettings(settings => settings)}>
    <RootNavigator />
    <ToastHost />
    <CrossingToast />
  </Presentation>
);

interface PresentationProps {
  settings: Settings;
  children: ReactNode;
}

/** The language, the theme, and an error boundary that uses both. */
const Presentation = ({
  settings: { language, appearance },
  children,
}: PresentationProps) => {
  const { device } = usePlatform();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <I18nProvider locale={selectLocale(language, device.getLanguageTags())}>
      <ThemeProvider
        scheme={appearance === 'system' ? systemScheme : appearance}
      >
        <ErrorBoundary>{children}</ErrorBoundary>
      </ThemeProvider>
    </I18nProvider>
  );
};
