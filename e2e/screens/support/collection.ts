import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import type { ItemFields, Schemas } from '../../../src/services/api/types';
import { createAddition, createUpdate } from '../../support/appModules';
import {
  createCredentials,
  createHeadlessDevice,
  type HeadlessDevice,
} from '../../support/headlessDevice';
import { createEmail } from '../../support/mail';
import { getSamplePath } from '../../support/phone';
import { runServerCommand } from '../../support/server';
import { editResponses } from './requests';

const HISTORY_DAY_COUNT = 120;
const DAY_MS = 86_400_000;
/** Each card's earlier value as a share of its current one, in turn. */
const PERIOD_START_RATIOS = [0.89, 0.97, 1.025, 0.94];

const toDollars = (amount: number) => ({ amount, currency: 'USD' as const });
const getDateBefore = (dayCount: number) =>
  new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 10);

const FIELDS_BY_SAMPLE: Record<string, ItemFields> = {
  rookie: {
    quantity: 3,
    purchasePrice: toDollars(45),
    folder: 'Rookies',
    tags: ['Keeper'],
    notes: 'Bought at a card show',
  },
  serial: { purchasePrice: toDollars(300), folder: 'Rookies' },
  patch: {},
  hockey: { tags: ['Keeper'] },
  soccer: {},
  racing: {
    purchasePrice: toDollars(30),
    sale: { ...toDollars(72), date: getDateBefore(9) },
  },
};

export const UNPRICED_PLAYER = 'Johannes Wolfeschlegelstein';

const addScannedCard = async ({ api, vault }: HeadlessDevice, name: string) => {
  const body = new FormData();
  body.append('id', randomUUID());
  body.append('front', await openAsBlob(getSamplePath(name)));
  const scan = await api.post('/scans', { body, timeoutMs: 60_000 });
  const addition = createAddition({
    card: scan.candidates[0].card,
    scanId: scan.id,
  });
  await vault.getState().commitChanges([
    addition,
    createUpdate(addition.itemId, {
      addedAt: new Date(Date.now() - HISTORY_DAY_COUNT * DAY_MS).toISOString(),
      ...FIELDS_BY_SAMPLE[name],
    }),
  ]);
};

const addValueHistory = ({ api, vault }: HeadlessDevice) => {
  const items = [...vault.getState().itemsById.values()].filter(
    ({ sale }) => !sale,
  );
  const total = items.reduce(
    (sum, { valuation, quantity }) => sum + (valuation?.amount ?? 0) * quantity,
    0,
  );
  const snapshots = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => {
    const day = index + 1;
    const noise = Math.sin(day / 2.3) * 0.012 + Math.sin(day * 1.3) * 0.005;
    return {
      date: getDateBefore(day),
      totalValue: Math.round(total * (0.9975 ** day + noise)),
      currency: 'USD' as const,
      itemCount: items.length,
    };
  });
  return api.put('/vault', { body: { changes: [], snapshots } });
};

const addPriceMovements = (page: Page) =>
  editResponses<Partial<Pick<Schemas['VaultPage'], 'items'>>>(
    page,
    '/vault',
    ({ items = [] }) =>
      items.forEach(({ valuation }, index) => {
        if (valuation) {
          valuation.periodStartAmounts.days30 *=
            PERIOD_START_RATIOS[index % PERIOD_START_RATIOS.length];
        }
      }),
  );

/** Creates a Pro account that looks months old to `page`. Returns its email address. */
export const createCollection = async (page: Page) => {
  const email = createEmail();
  const device = await createHeadlessDevice(await createCredentials(email));
  await runServerCommand('waxfolio', 'grant-pro', email);
  for (const name of Object.keys(FIELDS_BY_SAMPLE)) {
    await addScannedCard(device, name);
  }
  const card = await device.api.post('/cards/resolve', {
    body: {
      player: UNPRICED_PLAYER,
      year: 1994,
      set: 'Panini Bundesliga',
      sport: 'soccer',
    },
  });
  await device.vault.getState().commitChanges([createAddition({ card })]);
  await device.sync.getState().syncVault();
  await addValueHistory(device);
  await addPriceMovements(page);
  return email;
};
