import uuid from 'react-native-uuid';
import { CARDS } from '../../dev/fakeServer/fixtures';
import type { Money, VaultItem, VaultPage } from '../../src/services/api/types';
import type { Conversion } from '../../src/portfolio/valuation';

export const [CARD] = CARDS;

export const TO_DOLLARS: Conversion = {
  currency: 'USD',
  rates: { EUR: 1, USD: 1.25 },
};

export const createDollars = (amount: number): Money => ({
  amount,
  currency: 'USD',
});

export const createValuation = (
  amount: number,
  startAmount = amount,
): NonNullable<VaultItem['valuation']> => ({
  ...createDollars(amount),
  isEstimate: false,
  isSample: false,
  saleCount: 3,
  lastSoldAt: '2026-06-01',
  periodStartAmounts: {
    days30: startAmount,
    days90: startAmount,
    days365: startAmount,
  },
});

/** One raw copy worth 40 dollars. */
export const createItem = (overrides: Partial<VaultItem> = {}): VaultItem => ({
  id: uuid.v4(),
  card: CARD,
  cardRefId: CARD.id,
  scanId: null,
  attributes: null,
  quantity: 1,
  purchasePrice: null,
  condition: 'raw',
  grader: null,
  grade: null,
  certNumber: null,
  folder: null,
  tags: [],
  notes: '',
  ownValue: null,
  sale: null,
  addedAt: '2026-06-01T12:00:00Z',
  imageUrl: null,
  thumbnailUrl: null,
  valuation: createValuation(40),
  lastPricedAt: new Date().toISOString(),
  ...overrides,
});

export const createPage = (overrides: Partial<VaultPage> = {}): VaultPage => ({
  items: [],
  deletedItemIds: [],
  snapshots: [],
  cursor: 1,
  hasMore: false,
  isReset: false,
  ...overrides,
});
