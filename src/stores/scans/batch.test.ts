import {
  createCandidate,
  createEntry,
  createScan,
} from '../../../tests/support/scanFixtures';
import {
  CARD,
  createDollars,
  TO_DOLLARS,
} from '../../../tests/support/vaultFixtures';
import { sumBatch, summarizeBatch } from './batch';
import type { ScanEntry } from './scanEntry';

const listQuantities = (entries: ScanEntry[]) =>
  summarizeBatch(entries).groups.map(group => group.entries.length);

test('copies of one card merge into a quantity', () => {
  const other = createEntry({ chosenCard: { ...CARD, id: 'other' } });
  expect(listQuantities([createEntry(), other, createEntry()])).toEqual([2, 1]);
});

test('copies with different serial numbers stay apart', () => {
  const entries = [7, 8].map(serialNumber =>
    createEntry({ chosenCard: { ...CARD, serialNumber, serialTotal: 99 } }),
  );
  expect(listQuantities(entries)).toEqual([1, 1]);
});

test('a slab stays apart from a raw copy', () => {
  const scan = createScan({
    slab: { grader: 'PSA', grade: 9, certNumber: null },
  });
  expect(listQuantities([createEntry(), createEntry({ scan })])).toEqual([
    1, 1,
  ]);
});

test.each([
  ['an ambiguous scan', createScan({ status: 'ambiguous' })],
  ['a failed scan', createScan({ status: 'failed', candidates: [] })],
  [
    'an unsure parallel',
    createScan({ candidates: [createCandidate({ isParallelUnsure: true })] }),
  ],
])('%s is unsure until the user chooses a card', (_, scan) => {
  expect(summarizeBatch([createEntry({ scan })]).unsureEntries).toHaveLength(1);
  expect(listQuantities([createEntry({ scan, chosenCard: CARD })])).toEqual([
    1,
  ]);
});

test('the total multiplies by quantity and converts currencies', () => {
  const { groups } = summarizeBatch([createEntry(), createEntry()]);
  expect(
    sumBatch(groups, [{ amount: 8, currency: 'EUR' }], TO_DOLLARS).total,
  ).toEqual(createDollars(20));
});

test("the user's value counts only without a market value", () => {
  const { groups } = summarizeBatch([
    createEntry({ ownValue: createDollars(5) }),
  ]);
  expect(sumBatch(groups, [null], TO_DOLLARS).total.amount).toBe(5);
  expect(sumBatch(groups, [createDollars(40)], TO_DOLLARS).total.amount).toBe(
    40,
  );
});

test("the user's value for one copy applies to its duplicates", () => {
  const { groups } = summarizeBatch([
    createEntry(),
    createEntry({ ownValue: createDollars(5) }),
  ]);
  expect(sumBatch(groups, [null], TO_DOLLARS).total.amount).toBe(10);
});

test('cards without a value are counted, not summed', () => {
  const { groups } = summarizeBatch([createEntry(), createEntry()]);
  expect(sumBatch(groups, [null], TO_DOLLARS)).toEqual({
    total: createDollars(0),
    cardCount: 2,
    unpricedCount: 2,
  });
});
