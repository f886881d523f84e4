import { createMemoryStorage } from '../../tests/support/memoryStorage';
import { createFakeBilling } from './fakeBilling';

test.each(['cancelled', 'refused'] as const)(
  'a %s purchase leaves nothing to restore',
  async outcome => {
    const billing = createFakeBilling(createMemoryStorage());
    billing.configurePurchases({ outcome });
    expect(await billing.purchase('weekly')).toEqual({ outcome });
    expect(await billing.restore()).toEqual({ outcome: 'nothingToRestore' });
  },
);

test('a reinstalled app restores the receipt of its purchase', async () => {
  const storeAccount = createMemoryStorage();
  const purchase = await createFakeBilling(storeAccount).purchase('annual');
  expect(await createFakeBilling(storeAccount).restore()).toEqual({
    ...purchase,
    outcome: 'restored',
  });
});

test('an expired subscription cannot be restored', async () => {
  const billing = createFakeBilling(createMemoryStorage());
  billing.configurePurchases({ outcome: 'purchased', durationSeconds: 0 });
  await billing.purchase('weekly');
  expect(await billing.status()).toMatchObject({ state: 'expired' });
  expect(await billing.restore()).toEqual({ outcome: 'nothingToRestore' });
});
