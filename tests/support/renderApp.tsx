import { render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppRoot } from '../../src/AppRoot';
import type { PlatformServices } from '../../src/services/platform';
import { createFakeApiNetwork } from './fakeApiNetwork';
import { createMemoryPlatform } from './memoryPlatform';

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the whole app on a new in-memory device with the fake server, and skips onboarding. */
export const renderApp = async (overrides: Partial<PlatformServices> = {}) => {
  const device = createMemoryPlatform({
    network: createFakeApiNetwork(),
    ...overrides,
  });
  const user = userEvent.setup();
  // Without native metrics, the app's SafeAreaProvider takes them from its parent.
  render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <AppRoot platform={device.platform} />
    </SafeAreaProvider>,
  );
  await user.press(await screen.findByRole('button', { name: 'Skip' }));
  return { ...device, user };
};
