import { subDays } from 'date-fns/subDays';
import type { Money, Snapshot } from '../services/api/types';
import { toIsoDate } from './dates';
import { convertAmount } from './money';
import { createGain, type Conversion, type Gain } from './valuation';

export const PERIODS = [30, 90, 365] as const;
export type PeriodDays = (typeof PERIODS)[number];

export interface DailyValue {
  date: string;
  amount: number;
}

export interface Change extends Gain {
  /** The oldest snapshot's date when the history is shorter than the period; otherwise null. */
  sinceDate: string | null;
}

export interface PeriodHistory {
  /** From the baseline snapshot to yesterday, then the current total. */
  values: DailyValue[];
  /** Null until there is a snapshot of an earlier day. */
  change: Change | null;
}

interface HistoryInput {
  /** Oldest first. */
  snapshots: Snapshot[];
  total: Money;
  periodDays: PeriodDays;
  conversion: Conversion;
  now: number;
}

/** The baseline is the latest snapshot at or before the period's start, else the oldest one. */
export const getPeriodHistory = ({
  snapshots,
  total,
  periodDays,
  conversion,
  now,
}: HistoryInput): PeriodHistory => {
  const today = toIsoDate(now);
  const startDate = toIsoDate(subDays(now, periodDays));
  const pastValues = snapshots.flatMap(({ date, totalValue, currency }) => {
    const amount = convertAmount(
      { amount: totalValue, currency },
      conversion.currency,
      conversion.rates,
    );
    return amount !== null && date < today ? [{ date, amount }] : [];
  });
  const countUntilStart = pastValues.filter(
    ({ date }) => date <= startDate,
  ).length;
  const periodValues = pastValues.slice(Math.max(0, countUntilStart - 1));
  const baseline = periodValues.at(0);
  return {
    values: [...periodValues, { date: today, amount: total.amount }],
    change: baseline
      ? {
          ...createGain(total, baseline.amount),
          sinceDate: countUntilStart === 0 ? baseline.date : null,
        }
      : null,
  };
};
