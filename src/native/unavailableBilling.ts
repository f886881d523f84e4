import type { Billing } from '../services/platform';

/** The `Billing` of a build without a store adapter: see docs/phone.md. */
export const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: async () => ({ outcome: 'unavailable' }),
  restore: async () => ({ outcome: 'unavailable' }),
  status: async () => ({ state: 'unavailable' }),
};
