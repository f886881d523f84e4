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
