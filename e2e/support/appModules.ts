// These tests are ES modules, and Playwright compiles the app to CommonJS, whose named exports
// Node cannot import.
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

export const {
  createI18n,
  getLanguageCode,
}: typeof import('../../src/i18n/createI18n') = require('../../src/i18n/createI18n');
export const {
  createApiClient,
}: typeof import('../../src/services/api/client') = require('../../src/services/api/client');
export const {
  createAddition,
  createDeletion,
  createUpdate,
}: typeof import('../../src/services/sync/changes') = require('../../src/services/sync/changes');
export const {
  MAX_WAITING_SCANS,
}: typeof import('../../src/stores/scans/scanEntry') = require('../../src/stores/scans/scanEntry');
export const {
  createSessionStore,
}: typeof import('../../src/stores/sessionStore') = require('../../src/stores/sessionStore');
export const {
  createSyncStore,
}: typeof import('../../src/stores/syncStore') = require('../../src/stores/syncStore');
export const {
  createVaultStore,
}: typeof import('../../src/stores/vaultStore') = require('../../src/stores/vaultStore');
export const {
  createMemoryKeychain,
  createMemoryStorage,
}: typeof import('../../tests/support/memoryStorage') = require('../../tests/support/memoryStorage');
export const {
  getMessages,
}: typeof import('../../tests/support/messages') = require('../../tests/support/messages');
