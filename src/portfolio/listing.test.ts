import {
  CARD,
  createItem,
  createValuation,
  TO_DOLLARS,
} from '../../tests/support/vaultFixtures';
import { EMPTY_FILTER, filterItems, sortItems } from './listing';

const items = [
  createItem({
    id: 'unpriced',
    valuation: null,
    card: { ...CARD, player: 'Zion Williamson', sport: 'basketball' },
    addedAt: '2026-06-03T00:00:00Z',
  }),
  createItem({
    id: 'trout',
    folder: 'Angels',
    tags: ['keeper'],
    notes: 'From the show',
  }),
  createItem({
    id: 'doncic',
    valuation: createValuation(15),
    quantity: 3,
    card: { ...CARD, player: 'Luka Dončić', sport: 'basketball' },
    addedAt: '2026-06-02T00:00:00Z',
  }),
];

it.each([
  ['value', ['doncic', 'trout', 'unpriced']],
  ['addedAt', ['unpriced', 'doncic', 'trout']],
  ['player', ['doncic', 'trout', 'unpriced']],
] as const)('sorts by %s', (order, expectedIds) => {
  expect(sortItems(items, order, TO_DOLLARS).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

it.each([
  [{ query: 'DONCIC 2020' }, ['doncic']],
  [{ query: 'trout #1' }, ['trout']],
  [{ query: 'show' }, ['trout']],
  [{ sport: 'basketball' }, ['unpriced', 'doncic']],
  [{ folder: 'Angels' }, ['trout']],
  [{ tag: 'keeper', sport: 'basketball' }, []],
] as const)('filters by %j', (filter, expectedIds) => {
  expect(
    filterItems(items, { ...EMPTY_FILTER, ...filter }).map(({ id }) => id),
  ).toEqual(expectedIds);
});
