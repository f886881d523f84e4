import { createDollars, TO_DOLLARS } from '../../tests/support/vaultFixtures';
import type { Currency } from '../services/api/types';
import { getPeriodHistory } from './history';

const NOW = new Date(2026, 6, 31, 12).getTime();

const getHistory = (
  totalsByDate: Record<string, number>,
  currency: Currency = 'USD',
) =>
  getPeriodHistory({
    snapshots: Object.entries(totalsByDate).map(([date, totalValue]) => ({
      date,
      totalValue,
      currency,
      itemCount: 1,
    })),
    total: createDollars(150),
    periodDays: 30,
    conversion: TO_DOLLARS,
    now: NOW,
  });

it("compares with the latest snapshot at or before the period's start", () => {
  const { change } = getHistory({
    '2026-06-01': 10,
    '2026-07-01': 100,
    '2026-07-02': 120,
  });
  expect(change).toEqual({ ...createDollars(50), ratio: 0.5, sinceDate: null });
});

it('compares with the oldest snapshot, and names its date, when the history is short', () => {
  expect(
    getHistory({ '2026-07-20': 200, '2026-07-25': 120 }).change,
  ).toMatchObject({ amount: -50, sinceDate: '2026-07-20' });
});

it('has no change on the first day', () => {
  expect(getHistory({ '2026-07-31': 100 }).change).toBeNull();
});

it("ends the chart with the current total instead of today's snapshot", () => {
  expect(
    getHistory({ '2026-07-30': 90, '2026-07-31': 100 }).values.map(
      ({ amount }) => amount,
    ),
  ).toEqual([90, 150]);
});

it('converts snapshots taken in another currency', () => {
  expect(getHistory({ '2026-07-01': 80 }, 'EUR').change?.amount).toBe(50);
});
