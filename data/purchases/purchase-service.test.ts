import { FakeBilling } from '@/dev/fake-billing';
import { createSeededDatabase, DEVICE_KEY, type Seed } from '@/test/seed';

import { createPurchaseService } from './purchase-service';
import { createTransactionRunner } from '../database/database';

async function createService(seed?: Seed) {
  const database = await createSeededDatabase(seed);
  const fakeBilling = new FakeBilling();
  const billing = fakeBilling.createBilling(DEVICE_KEY);
  const service = createPurchaseService(billing, DEVICE_KEY, createTransactionRunner(database));
  return { database, fakeBilling, billing, service };
}

it.each([
  ['offline', 'offline'],
  ['refuse', 'refused'],
  ['unavailable', 'unavailable'],
] as const)('writes nothing when the store mode is %s', async (mode, expectedStatus) => {
  const { database, fakeBilling, service } = await createService();
  fakeBilling.setMode(mode);

  const result = await service.buyProduct('advanced_pack');

  expect(result).toEqual({ status: expectedStatus, grantedProductIds: [] });
  expect(await database.countRows('entitlement')).toBe(0);
});

it('writes nothing when the store returns a proof for the other product', async () => {
  const { database, billing, service } = await createService();
  const otherProof = await billing.buy('remove_ads');
  jest.spyOn(billing, 'buy').mockResolvedValue(otherProof);

  const result = await service.buyProduct('advanced_pack');

  expect(result).toEqual({ status: 'failed', grantedProductIds: [] });
  expect(await database.countRows('entitlement')).toBe(0);
});

it('does not grant a product whose row holds the proof of the other product', async () => {
  const { database, service } = await createService({ ownedProductIds: ['remove_ads'] });
  await database.execAsync("UPDATE entitlement SET product_id = 'advanced_pack'");

  expect(await service.readOwnedProductIds()).toEqual(['remove_ads']);
});

it('keeps a proof that fails verification without granting it', async () => {
  const { database, service } = await createService({ ownedProductIds: ['remove_ads'] });
  await database.execAsync('UPDATE entitlement SET proof = substr(proof, 3)');

  expect(await service.readOwnedProductIds()).toEqual([]);
  expect(await database.countRows('entitlement')).toBe(1);
});

it('restores a purchase whose write failed', async () => {
  const { database, service } = await createService();
  database.failingSql = /INTO entitlement/;
  await service.buyProduct('advanced_pack');
  database.failingSql = null;

  expect(await service.restorePurchases()).toEqual({
    status: 'restored',
    grantedProductIds: ['advanced_pack'],
  });
});

it.each(['succeed', 'offline'] as const)(
  'revokes nothing when a restore in mode %s finds no proof',
  async (mode) => {
    const { fakeBilling, service } = await createService({ ownedProductIds: ['remove_ads'] });
    fakeBilling.setMode(mode);

    await service.restorePurchases();

    expect(await service.readOwnedProductIds()).toEqual(['remove_ads']);
  },
);
