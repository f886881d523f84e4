import { millisecondsInHour } from 'date-fns/constants';
import { toIsoDate } from '../portfolio/dates';
import { getTotals } from '../portfolio/valuation';
import { ignoreApiError } from '../services/api/apiError';
import type { Stores } from './createStores';
import { selectIsPro } from './sessionStore';
import { getHeldItems, type VaultState } from './vaultStore';

const FREE_PRICE_LIFETIME_MS = 24 * millisecondsInHour;
const PRO_PRICE_LIFETIME_MS = 6 * millisecondsInHour;

/** The whole Vault is on the device, and it holds cards or once did. */
export const selectIsTracking = ({ replica, itemsById }: VaultState): boolean =>
  replica.isComplete && itemsById.size + replica.snapshots.length > 0;

const hasStalePrices = ({ session, vault }: Stores) => {
  const lifetimeMs = selectIsPro(session.getState())
    ? PRO_PRICE_LIFETIME_MS
    : FREE_PRICE_LIFETIME_MS;
  const staleTime = Date.now() - lifetimeMs;
  return getHeldItems(vault.getState().itemsById).some(
    ({ lastPricedAt }) => Date.parse(lastPricedAt) < staleTime,
  );
};

const recordSnapshot = async ({ vault, settings, rates }: Stores) => {
  const { itemsById, addSnapshot } = vault.getState();
  const conversion = {
    currency: settings.getState().currency,
    rates: rates.getState().rates,
  };
  const { value, unconvertedValues, cardCount } = getTotals(
    getHeldItems(itemsById),
    conversion,
  );
  // The day's first snapshot is final, so a partial total must never become one.
  if (selectIsTracking(vault.getState()) && unconvertedValues.length === 0) {
    await addSnapshot({
      date: toIsoDate(Date.now()),
      totalValue: value.amount,
      currency: value.currency,
      itemCount: cardCount,
    });
  }
};

/** What opening the Vault does: sync, reprice stale items, then record the day's snapshot. */
export const refreshVault = async (stores: Stores): Promise<void> => {
  const { syncVault, refreshPrices } = stores.sync.getState();
  if (
    stores.connectivity.getState().isOnline &&
    (await syncVault()) &&
    hasStalePrices(stores)
  ) {
    await refreshPrices().catch(ignoreApiError);
  }
  await recordSnapshot(stores).catch(() =>
    stores.sync.setState({ errorCode: 'storage' }),
  );
};
