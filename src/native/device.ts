import NetInfo from '@react-native-community/netinfo';
import { getUniqueId, getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { getCurrencies, getLocales, getTimeZone } from 'react-native-localize';
import type { Connectivity, Device, Haptics } from '../services/platform';

// The library's reachability probe would contact a third party; the app probes its own API.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};

const HAPTIC_TYPES = {
  capture: 'impactMedium',
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  trigger: effect => trigger(HAPTIC_TYPES[effect]),
};

export const device: Device = {
  getId: getUniqueId,
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getCurrencyCodes: getCurrencies,
  getTimeZone,
  getAppVersion: getVersion,
};
