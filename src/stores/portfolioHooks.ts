import { useMemo } from 'react';
import { getFolderNames, groupItems } from '../portfolio/listing';
import type { Conversion } from '../portfolio/valuation';
import type { LocalItem } from '../services/sync/outbox';
import { useRates, useSettings, useVault } from './hooks';
import { getHeldItems } from './vaultStore';

export const useConversion = (): Conversion => {
  const currency = useSettings(settings => settings.currency);
  const rates = useRates(state => state.rates);
  return useMemo(() => ({ currency, rates }), [currency, rates]);
};

export const useItem = (itemId: string): LocalItem | undefined =>
  useVault(({ itemsById }) => itemsById.get(itemId));

export const useHeldItems = (): LocalItem[] => {
  const itemsById = useVault(state => state.itemsById);
  return useMemo(() => getHeldItems(itemsById), [itemsById]);
};

/** Latest sale first. */
export const useSoldItems = () => {
  const itemsById = useVault(state => state.itemsById);
  return useMemo(
    () =>
      [...itemsById.values()]
        .flatMap(item => (item.sale ? [{ ...item, sale: item.sale }] : []))
        .sort(
          (first, second) =>
            Date.parse(second.sale.date) - Date.parse(first.sale.date),
        ),
    [itemsById],
  );
};

export const useFolderNames = (): string[] => {
  const items = useHeldItems();
  return useMemo(
    () => groupItems(items, getFolderNames).map(([name]) => name),
    [items],
  );
};
