import { expect, test } from '@playwright/test';
import { AxiosError, type AxiosAdapter } from 'axios';
import fc from 'fast-check';
import type { CardRef, ItemChange, Schemas } from '../src/services/api/types';
import {
  createAddition,
  createDeletion,
  createUpdate,
} from './support/appModules';
import {
  createCredentials,
  createHeadlessDevice,
  searchCards,
  sendOverHttp,
  type HeadlessDevice,
} from './support/headlessDevice';
import { createEmail } from './support/mail';
import { TROUT } from './support/vault';

const faultArbitrary = fc.constantFrom('none', 'dropRequest', 'dropResponse');
const fieldsArbitrary = fc.record(
  {
    quantity: fc.integer({ min: 1, max: 999 }),
    notes: fc.string({ unit: 'grapheme' }),
    folder: fc.constantFrom(null, 'Rookies', 'For sale'),
    tags: fc.subarray(['keeper', 'trade']),
  },
  { requiredKeys: [] },
);
const itemIndexArbitrary = fc.nat(2);
const stepArbitrary = fc.tuple(
  fc.nat(1),
  fc.oneof(
    { weight: 2, arbitrary: fc.record({ kind: fc.constant('add') }) },
    {
      weight: 8,
      arbitrary: fc.record({
        kind: fc.constant('edit'),
        itemIndex: itemIndexArbitrary,
        fields: fieldsArbitrary,
      }),
    },
    {
      weight: 1,
      arbitrary: fc.record({
        kind: fc.constant('delete'),
        itemIndex: itemIndexArbitrary,
      }),
    },
    {
      weight: 7,
      arbitrary: fc.record({
        kind: fc.constant('sync'),
        faults: fc.tuple(faultArbitrary, faultArbitrary),
      }),
    },
    { weight: 1, arbitrary: fc.record({ kind: fc.constant('restart') }) },
  ),
);

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** `faults` decides the fate of the next requests. `received` lists changes in order of first arrival. */
const createLossyNetwork = () => {
  const faults: string[] = [];
  const received = new Map<string, ItemChange>();
  const httpAdapter: AxiosAdapter = async config => {
    const fault = faults.shift();
    const failure = new AxiosError(
      'Network Error',
      AxiosError.ERR_NETWORK,
      config,
    );
    if (fault === 'dropRequest') {
      throw failure;
    }
    const response = await sendOverHttp(config);
    if (config.method === 'put') {
      JSON.parse(config.data).changes.forEach((change: ItemChange) =>
        received.set(change.changeId, change),
      );
    }
    if (fault === 'dropResponse') {
      throw failure;
    }
    return response;
  };
  return { faults, received, httpAdapter };
};

/** The specification: per field the last write received wins, and a delete is final. */
const computeExpectedItems = (changes: Iterable<ItemChange>) => {
  const items: Record<string, object> = {};
  for (const { itemId, kind, fields } of changes) {
    if (kind === 'delete') {
      delete items[itemId];
    } else if (kind === 'create' || itemId in items) {
      items[itemId] = {
        ...items[itemId],
        ...fields,
        addedAt: expect.any(String),
      };
    }
  }
  return items;
};

const runScenario = async (
  credentials: Schemas['SignIn'],
  card: CardRef,
  steps: Step[],
) => {
  const { faults, received, httpAdapter } = createLossyNetwork();
  const devices = await Promise.all(
    [0, 1].map(() => createHeadlessDevice(credentials, { httpAdapter })),
  );
  const syncAll = async () => {
    for (const { sync } of [...devices, devices[0]]) {
      expect(await sync.getState().syncVault()).toBe(true);
    }
  };
  const committedIds = new Set<string>();
  const commit = async (
    { vault }: HeadlessDevice,
    change: ReturnType<typeof createAddition>,
  ) => {
    await vault.getState().commitChanges([change]);
    vault
      .getState()
      .outbox.forEach(({ changeId }) => committedIds.add(changeId));
  };

  await commit(devices[0], createAddition({ card }));
  await syncAll();
  for (const [deviceIndex, step] of steps) {
    const device = devices[deviceIndex];
    const itemIds = [...device.vault.getState().itemsById.keys()];
    if (step.kind === 'sync') {
      faults.push(...step.faults);
      await device.sync.getState().syncVault();
      faults.length = 0;
    } else if (step.kind === 'restart') {
      devices[deviceIndex] = await createHeadlessDevice(credentials, {
        httpAdapter,
        storage: device.storage,
      });
    } else if (step.kind === 'add' || itemIds.length === 0) {
      await commit(device, createAddition({ card }));
    } else {
      const itemId = itemIds[step.itemIndex % itemIds.length];
      await commit(
        device,
        step.kind === 'edit'
          ? createUpdate(itemId, step.fields)
          : createDeletion(itemId),
      );
    }
  }
  await syncAll();

  expect(new Set(received.keys())).toEqual(committedIds);
  const expectedItems = computeExpectedItems(received.values());
  for (const { vault } of devices) {
    const { itemsById, outbox } = vault.getState();
    expect(outbox).toEqual([]);
    expect([...itemsById.keys()].sort()).toEqual(
      Object.keys(expectedItems).sort(),
    );
    expect(Object.fromEntries(itemsById)).toMatchObject(expectedItems);
  }
};

test('random edits on two devices converge despite dropped requests and responses', async () => {
  test.slow();
  const [card] = await searchCards(await createHeadlessDevice(null), TROUT);
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 15, maxLength: 40, size: 'max' }),
      async steps =>
        runScenario(await createCredentials(createEmail()), card, steps),
    ),
    { seed: 20260110, numRuns: 40 },
  );
});
