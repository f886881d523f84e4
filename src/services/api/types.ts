import type { components } from './schema';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type CardRef = Schemas['CardRef'];
export type Currency = Schemas['Currency'];
export type ExchangeRates = Schemas['ExchangeRates']['rates'];
export type Grader = Schemas['Grader'];
export type ItemChange = Schemas['ItemChange'];
export type Language = Schemas['Language'];
export type Quota = Schemas['Quota'];
export type Sport = Schemas['Sport'];
export type VaultItem = Schemas['VaultItem'];
export type VaultPage = Schemas['VaultPage'];

export type Money = NonNullable<VaultItem['purchasePrice']>;
export type Snapshot = VaultPage['snapshots'][number];
export type ItemFields = Partial<
  Pick<VaultItem, keyof NonNullable<ItemChange['fields']>>
>;

export type Candidate = Schemas['Candidate'];
export type CardDetails = Schemas['CardDetails'];
export type ConditionEstimate = Schemas['ConditionEstimate'];
export type GradedRow = Schemas['GradedRow'];
export type PricedCard = Schemas['PricedCard'];
export type PriceQuote = Schemas['PriceQuote'];
export type PriceSummary = Schemas['PriceSummary'];
export type Release = Schemas['ReleaseSummary'];
export type Sale = Schemas['SaleSummary'];
export type Scan = Schemas['Scan'];
export type GradedCondition = Pick<GradedRow, 'grader' | 'grade'>;

export type ImportField = Schemas['ImportField'];
export type ImportOptions = Partial<Schemas['ImportOptions']>;
export type ImportPreview = Schemas['ImportPreview'];
export type RowStatus = Schemas['RowStatus'];
export type WatchedCard = Schemas['WatchedCard'];
