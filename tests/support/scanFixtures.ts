import uuid from 'react-native-uuid';
import { CERTAIN_CANDIDATES } from '../../dev/fakeServer/fixtures';
import type { Candidate, Scan } from '../../src/services/api/types';
import type { ScanEntry } from '../../src/stores/scans/scanEntry';

export const createCandidate = (
  overrides: Partial<Candidate> = {},
): Candidate => ({
  ...CERTAIN_CANDIDATES[0],
  ...overrides,
});

export const createScan = (overrides: Partial<Scan> = {}): Scan => ({
  id: uuid.v4(),
  createdAt: '2026-06-01T12:00:00Z',
  status: 'identified',
  errorCode: null,
  confidence: 0.97,
  candidates: [createCandidate()],
  slab: null,
  isVerified: false,
  isBackHelpful: false,
  imageUrl: '/media/front',
  thumbnailUrl: '/media/front?variant=thumbnail',
  backImageUrl: null,
  backErrorCode: null,
  hasConditionEstimate: false,
  conditionEstimate: null,
  quota: { date: '2026-06-01', used: 1, limit: 3 },
  ...overrides,
});

/** An identified scan in a batch. */
export const createEntry = (overrides: Partial<ScanEntry> = {}): ScanEntry => ({
  id: uuid.v4(),
  capturedAt: 0,
  isInBatch: true,
  releaseId: null,
  uploadState: 'settled',
  hasBack: false,
  scan: createScan(),
  thumbnailFileName: null,
  errorCode: null,
  chosenCard: null,
  ownValue: null,
  isSeen: false,
  ...overrides,
});
