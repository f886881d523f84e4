import { test } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import type { Language } from '../../src/services/api/types';
import { createI18n, getLanguageCode } from './appModules';

export type Key = ParseKeys;
export type Values = Record<string, string | number>;

const getLocale = () => test.info().project.use.locale!;

export const getLanguage = () => getLanguageCode(getLocale()) as Language;

/** The app's text for `key` in the locale of the running project. */
export const translate = (key: Key, values: Values = {}): string =>
  createI18n(getLocale()).t(key, values);
