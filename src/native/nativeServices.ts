import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { systemNetwork, type PlatformServices } from '../services/platform';
import { connectivity, device, haptics } from './device';
import { documents } from './documents';
import { gallery } from './gallery';
import { keychain } from './keychain';
import { createPermissions } from './permissions';
import { PhoneCamera } from './PhoneCamera';
import { photoFiles } from './photoFiles';

/** The initial properties that AppDelegate.swift and MainActivity.kt pass to the root component. */
export interface LaunchProps {
  apiUrl: string;
}

/** The services that debug and release builds share. */
export const nativeServices: Omit<
  PlatformServices,
  'apiUrl' | 'billing' | 'AdBanner'
> = {
  network: systemNetwork,
  Camera: PhoneCamera,
  gallery,
  permissions: createPermissions(),
  keychain,
  storage: createAsyncStorage('waxfolio'),
  photoFiles,
  documents,
  connectivity,
  haptics,
  device,
};
