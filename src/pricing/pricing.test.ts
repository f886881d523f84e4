import { createQuote } from '../../dev/fakeServer/fixtures';
import { CARD } from '../../tests/support/vaultFixtures';
import type { GradedRow, PriceQuote } from '../services/api/types';
import {
  findBreakEvenGrade,
  findRowAtGrade,
  listGradingGains,
} from './gradingGain';
import { getHeadline } from './headline';
import { buildSoldListingsUrl } from './soldListings';

const createRow = (
  grade: number,
  mid: number,
  isEstimate = false,
): GradedRow => ({
  grader: 'PSA',
  grade,
  value: {
    low: mid,
    mid,
    high: mid,
    currency: 'USD',
    isEstimate,
    basis: { grader: 'PSA', grade },
    saleCount: 3,
    lastSoldAt: '2026-06-01',
  },
});

const QUOTE: PriceQuote = {
  ...createQuote(CARD.id),
  rawMid: 40,
  graded: [
    createRow(10, 400),
    createRow(9, 150),
    createRow(8, 50),
    createRow(7, 45, true),
  ],
};

describe('getHeadline', () => {
  test("a slab's own grade replaces the raw value", () => {
    expect(getHeadline({ ...QUOTE, slab: createRow(9, 150) })).toMatchObject({
      mid: 150,
      condition: { grader: 'PSA', grade: 9 },
    });
  });

  test('a card without raw sales has none', () => {
    expect(
      getHeadline({ ...QUOTE, rawLow: null, rawMid: null, rawHigh: null }),
    ).toBeNull();
  });
});

describe('listGradingGains', () => {
  test('subtracts the raw value and the fee at each likely grade', () => {
    expect(listGradingGains(QUOTE, 'PSA', { low: 8, high: 9 }, 25)).toEqual([
      { grade: 9, gain: 85 },
      { grade: 8, gain: -15 },
    ]);
  });

  test('ignores estimated rows', () => {
    expect(listGradingGains(QUOTE, 'PSA', { low: 7, high: 7 }, 25)).toEqual([]);
  });

  test('gives nothing without raw sales', () => {
    expect(
      listGradingGains(
        { ...QUOTE, rawMid: null },
        'PSA',
        { low: 8, high: 10 },
        25,
      ),
    ).toEqual([]);
  });
});

test.each([
  [[335, 85, -15], 9],
  [[335, -5, 10], 10],
  [[0, -5, -15], null],
])(
  'gains %j at grades 10, 9 and 8 break even at %s',
  (gains, expectedGrade) => {
    expect(
      findBreakEvenGrade(
        gains.map((gain, index) => ({ grade: 10 - index, gain })),
      ),
    ).toBe(expectedGrade);
  },
);

test('a half grade without a row is valued at the grade below', () => {
  expect(findRowAtGrade(QUOTE, 'PSA', 9.5)?.grade).toBe(9);
});

test('the sold-listings link keeps the card text in one parameter', () => {
  const url = new URL(
    buildSoldListingsUrl(
      { ...CARD, set: 'Allen & Ginter' },
      { grader: 'PSA', grade: 9 },
    ),
  );
  expect(url.searchParams.get('_nkw')).toBe(
    '2020 Allen & Ginter #1 Mike Trout PSA 9',
  );
});
