import {
  createDollars,
  createItem,
  createValuation,
  TO_DOLLARS,
} from '../../tests/support/vaultFixtures';
import { getGain, getItemValue, getTotalGain, getTotals } from './valuation';

const OWN_VALUE = { ...createDollars(15), source: null, date: '2026-06-01' };

describe('getItemValue', () => {
  it('multiplies the unit value by the quantity', () => {
    expect(getItemValue(createItem({ quantity: 3 }), TO_DOLLARS)).toEqual(
      createDollars(120),
    );
  });

  it("uses the owner's value while there are no sales", () => {
    expect(
      getItemValue(
        createItem({ valuation: null, ownValue: OWN_VALUE }),
        TO_DOLLARS,
      ),
    ).toEqual(createDollars(15));
  });

  it("prefers sales to the owner's value", () => {
    expect(
      getItemValue(createItem({ ownValue: OWN_VALUE }), TO_DOLLARS),
    ).toEqual(createDollars(40));
  });

  it('converts to the display currency', () => {
    expect(
      getItemValue(createItem(), { ...TO_DOLLARS, currency: 'EUR' }),
    ).toEqual({ amount: 32, currency: 'EUR' });
  });

  it('stays in its own currency without a rate', () => {
    expect(
      getItemValue(createItem(), { ...TO_DOLLARS, currency: 'GBP' }),
    ).toEqual(createDollars(40));
  });
});

describe('getTotals', () => {
  it('counts unpriced copies and leaves them out of the value', () => {
    const items = [createItem(), createItem({ valuation: null, quantity: 2 })];
    expect(getTotals(items, TO_DOLLARS)).toMatchObject({
      value: createDollars(40),
      cardCount: 3,
      unpricedCount: 2,
    });
  });

  it('never adds amounts of different currencies', () => {
    const items = [
      createItem(),
      createItem({ valuation: { ...createValuation(7), currency: 'GBP' } }),
    ];
    expect(getTotals(items, TO_DOLLARS)).toMatchObject({
      value: createDollars(40),
      unconvertedValues: [{ amount: 7, currency: 'GBP' }],
    });
  });

  it('is exact to the cent', () => {
    const items = Array.from({ length: 1000 }, () =>
      createItem({ valuation: createValuation(0.1) }),
    );
    expect(getTotals(items, TO_DOLLARS).value.amount).toBe(100);
  });
});

describe('getGain', () => {
  it('compares the value with the cost of all copies', () => {
    const item = createItem({ quantity: 2, purchasePrice: createDollars(25) });
    expect(getGain(item, TO_DOLLARS)).toEqual({
      ...createDollars(30),
      ratio: 0.6,
    });
  });

  it('is null without a purchase price', () => {
    expect(getGain(createItem(), TO_DOLLARS)).toBeNull();
  });

  it('has no ratio when the card was free', () => {
    expect(
      getGain(createItem({ purchasePrice: createDollars(0) }), TO_DOLLARS),
    ).toEqual({ ...createDollars(40), ratio: null });
  });

  it('converts a purchase price in another currency', () => {
    expect(
      getGain(
        createItem({ purchasePrice: { amount: 40, currency: 'EUR' } }),
        TO_DOLLARS,
      )?.amount,
    ).toBe(-10);
  });

  it('is the realised gain for a sold item', () => {
    const item = createItem({
      purchasePrice: createDollars(10),
      sale: { ...createDollars(25), date: '2026-06-02' },
    });
    expect(getGain(item, TO_DOLLARS)?.amount).toBe(15);
  });
});

describe('getTotalGain', () => {
  it('leaves out items without a purchase price', () => {
    const items = [
      createItem(),
      createItem({ purchasePrice: createDollars(20) }),
    ];
    expect(getTotalGain(items, TO_DOLLARS)).toEqual({
      ...createDollars(20),
      ratio: 1,
    });
  });
});
