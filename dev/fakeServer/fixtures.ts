import type { Schemas } from '../../src/services/api/types';

type CardRef = Schemas['CardRef'];

const LAST_SALE_DATE = '2026-06-01';

const TROUT: CardRef = {
  id: 'trout-2020-topps-chrome-1',
  isListed: true,
  sport: 'baseball',
  player: 'Mike Trout',
  team: 'Los Angeles Angels',
  year: 2020,
  season: '2020',
  set: 'Topps Chrome',
  subset: null,
  cardNumber: '1',
  manufacturer: 'Topps',
  rookie: false,
  autograph: false,
  memorabilia: false,
  insert: false,
  shortPrint: false,
  parallel: null,
  serialNumber: null,
  serialTotal: null,
};

const createOhtaniRookie = (set: string, cardNumber: string): CardRef => ({
  ...TROUT,
  id: `ohtani-2018-${cardNumber}`,
  player: 'Shohei Ohtani',
  year: 2018,
  season: '2018',
  set,
  cardNumber,
  rookie: true,
});

const createCandidate = (
  card: CardRef,
  confidence: number,
): Schemas['Candidate'] => ({
  card,
  confidence,
  parallelConfidence: 1,
  isParallelUnsure: false,
  memorabiliaKind: null,
  shortPrintVariation: null,
  flagReasons: [],
});

export const CERTAIN_CANDIDATES = [createCandidate(TROUT, 0.97)];

export const AMBIGUOUS_CANDIDATES = [
  createCandidate(createOhtaniRookie('Topps Chrome', '150'), 0.4),
  createCandidate(createOhtaniRookie('Topps', '700'), 0.3),
  createCandidate(createOhtaniRookie('Topps Update', 'US1'), 0.2),
];

export const CARDS = [...CERTAIN_CANDIDATES, ...AMBIGUOUS_CANDIDATES].map(
  ({ card }) => card,
);

export const PRICE_SUMMARY: Schemas['PriceSummary'] = {
  low: 32,
  mid: 40,
  high: 50,
  currency: 'USD',
  saleCount: 1,
  lastSoldAt: LAST_SALE_DATE,
  isSample: true,
};

/** What a free user sees. */
export const createQuote = (cardRefId: string): Schemas['PriceQuote'] => ({
  cardRefId,
  asOf: new Date().toISOString(),
  source: 'sample',
  isSample: true,
  currency: PRICE_SUMMARY.currency,
  rawLow: PRICE_SUMMARY.low,
  rawMid: PRICE_SUMMARY.mid,
  rawHigh: PRICE_SUMMARY.high,
  sampleSize: PRICE_SUMMARY.saleCount,
  lastSoldAt: LAST_SALE_DATE,
  rangeShare: 0.8,
  graded: [],
  isGradedWithheld: true,
  gradedSaleCount: 1,
  slab: null,
});

export const SALES_HISTORY: Schemas['SalesHistory'] = {
  currency: 'USD',
  saleCount: 1,
  isSample: true,
  sales: [
    {
      id: 1,
      soldAt: LAST_SALE_DATE,
      price: PRICE_SUMMARY.mid,
      currency: 'USD',
      title: 'Sample sale',
      marketplace: 'sample',
      isBestOffer: false,
    },
  ],
  history: [{ date: LAST_SALE_DATE, value: PRICE_SUMMARY.mid }],
};
