import { addDays } from 'date-fns';
import uuid from 'react-native-uuid';
import type {
  Billing,
  KeyValueStorage,
  Plan,
  PlanId,
} from '../../src/services/platform';

const PLANS: Plan[] = [
  { id: 'weekly', price: 3.99, currency: 'USD', trialDays: 3 },
  { id: 'annual', price: 39.99, currency: 'USD', trialDays: 7 },
];
const DURATION_DAYS: Record<PlanId, number> = { weekly: 7, annual: 365 };
const TRANSACTION_KEY = 'fakeBilling.transaction';

interface Transaction {
  transactionId: string;
  planId: PlanId;
  expiresAt: string;
}

export interface PurchaseSettings {
  outcome: 'purchased' | 'cancelled' | 'refused';
  /** Replaces the plans on offer. */
  plans?: Plan[];
  /** Replaces the plan's duration, so that a test can watch a subscription expire. */
  durationSeconds?: number;
}

export interface FakeBilling extends Billing {
  configurePurchases(settings: PurchaseSettings): void;
}

/** The format that the receipt verifier in server/dev accepts. */
const createReceipt = ({ transactionId, expiresAt }: Transaction): string =>
  JSON.stringify({ transactionId, expiresAt });

const isActive = (transaction: Transaction): boolean =>
  new Date(transaction.expiresAt) > new Date();

/** `storeAccount` plays the user's app store account, which outlives a reinstall. */
export const createFakeBilling = (
  storeAccount: Pick<KeyValueStorage, 'getItem' | 'setItem'>,
): FakeBilling => {
  let settings: PurchaseSettings = { outcome: 'purchased' };

  const loadTransaction = async (): Promise<Transaction | null> =>
    JSON.parse((await storeAccount.getItem(TRANSACTION_KEY)) ?? 'null');

  const getExpiryDate = (planId: PlanId): Date =>
    settings.durationSeconds === undefined
      ? addDays(new Date(), DURATION_DAYS[planId])
      : new Date(Date.now() + settings.durationSeconds * 1000);

  return {
    configurePurchases: nextSettings => {
      settings = nextSettings;
    },
    getPlans: async () => settings.plans ?? PLANS,
    purchase: async planId => {
      if (settings.outcome !== 'purchased') {
        return { outcome: settings.outcome };
      }
      const transaction: Transaction = {
        transactionId: uuid.v4(),
        planId,
        expiresAt: getExpiryDate(planId).toISOString(),
      };
      await storeAccount.setItem(TRANSACTION_KEY, JSON.stringify(transaction));
      return { outcome: 'purchased', receipt: createReceipt(transaction) };
    },
    restore: async () => {
      const transaction = await loadTransaction();
      return transaction !== null && isActive(transaction)
        ? { outcome: 'restored', receipt: createReceipt(transaction) }
        : { outcome: 'nothingToRestore' };
    },
    status: async () => {
      if (settings.plans?.length === 0) {
        return { state: 'unavailable' };
      }
      const transaction = await loadTransaction();
      if (transaction === null) {
        return { state: 'none' };
      }
      const { planId, expiresAt } = transaction;
      const state = isActive(transaction) ? 'active' : 'expired';
      return { state, planId, expiresAt };
    },
  };
};
