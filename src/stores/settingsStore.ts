import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Currency, Language } from '../services/api/types';
import type { Device, PlatformServices } from '../services/platform';
import { createPersistOptions } from './persistOptions';

export const LANGUAGES: Language[] = ['en', 'fr', 'de', 'it', 'pt', 'es'];
export const CURRENCIES: Currency[] = ['USD', 'EUR', 'GBP'];
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export interface Settings {
  language: Language;
  currency: Currency;
  appearance: (typeof APPEARANCES)[number];
  hasCompletedOnboarding: boolean;
}

export interface SettingsState extends Settings {
  /** The user chose a language or currency that the account does not have yet. */
  hasUnsentPreferences: boolean;
  updateSettings(settings: Partial<Settings>): void;
}

const findSupported = <Value extends string>(
  preferred: string[],
  supported: Value[],
) =>
  preferred.find((value): value is Value => supported.includes(value as Value));

export const getDefaultSettings = (device: Device): Settings => ({
  language:
    findSupported(
      device.getLanguageTags().map(tag => tag.split('-')[0]),
      LANGUAGES,
    ) ?? 'en',
  currency: findSupported(device.getCurrencyCodes(), CURRENCIES) ?? 'USD',
  appearance: 'system',
  hasCompletedOnboarding: false,
});

export const createSettingsStore = ({
  storage,
  device,
}: Pick<PlatformServices, 'storage' | 'device'>) =>
  createStore<SettingsState>()(
    persist(
      set => ({
        ...getDefaultSettings(device),
        hasUnsentPreferences: false,
        updateSettings: settings =>
          set(state => ({
            ...settings,
            hasUnsentPreferences:
              state.hasUnsentPreferences ||
              'language' in settings ||
              'currency' in settings,
          })),
      }),
      createPersistOptions<SettingsState>(storage, 'settings'),
    ),
  );

export type SettingsStore = ReturnType<typeof createSettingsStore>;
