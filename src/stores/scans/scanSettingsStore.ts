import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Grader, Money, Release } from '../../services/api/types';
import type { KeyValueStorage } from '../../services/platform';
import { createPersistOptions } from '../persistOptions';

interface ScanSettings {
  captureMode: 'auto' | 'manual';
  scanMode: 'single' | 'batch';
  batchSides: 'front' | 'both';
  batchRelease: Release | null;
  /** The grader whose prices the graded table and the grading gain show. */
  grader: Grader;
  /** Null until the user sets a fee. */
  gradingFee: Money | null;
}

interface ScanSettingsState extends ScanSettings {
  updateScanSettings(changes: Partial<ScanSettings>): void;
}

export const createScanSettingsStore = (storage: KeyValueStorage) =>
  createStore<ScanSettingsState>()(
    persist(
      set => ({
        captureMode: 'auto',
        scanMode: 'single',
        batchSides: 'front',
        batchRelease: null,
        grader: 'PSA',
        gradingFee: null,
        updateScanSettings: changes => set(changes),
      }),
      createPersistOptions<ScanSettingsState>(storage, 'scanSettings'),
    ),
  );
