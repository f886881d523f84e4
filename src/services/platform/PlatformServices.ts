import type { ComponentType } from 'react';
import type { AdBannerProps, Billing } from './billing';
import type { CameraProps, Gallery, Permissions } from './camera';
import type { Connectivity, Device, Haptics } from './device';
import type { Network } from './network';
import type {
  Documents,
  Keychain,
  KeyValueStorage,
  PhotoFiles,
} from './storage';

/** Everything that the app needs from its host. Each entry point builds one and hands it in. */
export interface PlatformServices {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
  network: Network;
  Camera: ComponentType<CameraProps>;
  gallery: Gallery;
  permissions: Permissions;
  keychain: Keychain;
  storage: KeyValueStorage;
  photoFiles: PhotoFiles;
  documents: Documents;
  connectivity: Connectivity;
  haptics: Haptics;
  device: Device;
  billing: Billing;
  AdBanner: ComponentType<AdBannerProps>;
}
