import {
  createDollars,
  createItem,
  createValuation,
  TO_DOLLARS,
} from '../../tests/support/vaultFixtures';
import { getMovers, selectTopMovers, splitChange } from './movement';

const items = [
  createItem({ id: 'small rise', valuation: createValuation(11, 10) }),
  createItem({
    id: 'large rise',
    valuation: createValuation(15, 10),
    quantity: 2,
  }),
  createItem({ id: 'unchanged' }),
  createItem({ id: 'unpriced', valuation: null }),
  createItem({ id: 'fall', valuation: createValuation(6, 10) }),
];
const movers = getMovers(items, 30, TO_DOLLARS);

it('ranks risers and fallers by the amount moved', () => {
  const { risers, fallers } = selectTopMovers(movers, 5);
  expect(risers.map(({ item }) => item.id)).toEqual([
    'large rise',
    'small rise',
  ]);
  expect(fallers.map(({ item }) => item.id)).toEqual(['fall']);
});

it('attributes to added cards what prices do not explain', () => {
  expect(splitChange(createDollars(47), movers)).toEqual({
    fromPrices: createDollars(7),
    fromCards: createDollars(40),
  });
});
