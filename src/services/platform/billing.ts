export type PlanId = 'weekly' | 'annual';

export interface Plan {
  id: PlanId;
  price: number;
  /** The store's ISO 4217 currency, which is independent of the app's currency setting. */
  currency: string;
  /** 0 when the plan has no free trial. */
  trialDays: number;
}

/** A receipt grants nothing by itself: the server verifies it and sets the entitlement. */
export type PurchaseResult =
  | { outcome: 'purchased'; receipt: string }
  | { outcome: 'cancelled' | 'refused' | 'unavailable' };

export type RestoreResult =
  | { outcome: 'restored'; receipt: string }
  | { outcome: 'nothingToRestore' | 'unavailable' };

export type BillingStatus =
  | { state: 'active' | 'expired'; planId: PlanId; expiresAt: string }
  | { state: 'none' | 'unavailable' };

export interface Billing {
  /** Empty when purchases are unavailable. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  status(): Promise<BillingStatus>;
}

export interface AdBannerProps {
  placement: 'result' | 'vault';
}
