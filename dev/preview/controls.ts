import type { PurchaseSettings } from '../standIns/fakeBilling';
import { deviceState, type DeviceState } from './deviceState';
import { billing, keychain } from './previewPlatform';
import { requestUninstall } from './uninstall';

/** `window.preview`: what a user does outside the app, for the console and end-to-end tests. */
export const previewControls = {
  setDeviceState: (state: Partial<DeviceState>) => {
    deviceState.setState(state);
  },
  configurePurchases: (settings: PurchaseSettings) =>
    billing.configurePurchases(settings),
  getToken: keychain.getToken,
  /** Reload afterwards. The device id and the store account remain, as on a phone. */
  uninstall: requestUninstall,
};

declare global {
  interface Window {
    preview: typeof previewControls;
  }
}
