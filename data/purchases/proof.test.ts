import { FAKE_PUBLIC_KEY, signProof } from '@/dev/fake-proof';
import { DEVICE_KEY, GRANTED_AT } from '@/test/seed';

import { unavailableBilling } from './billing';
import { verifyProofs, type ProofClaims } from './proof';

const keys = { publicKey: FAKE_PUBLIC_KEY, deviceKey: DEVICE_KEY };
const claims: ProofClaims = {
  productId: 'remove_ads',
  deviceKey: DEVICE_KEY,
  grantedAt: GRANTED_AT,
};

function encodeHex(text: string) {
  return Buffer.from(text).toString('hex');
}

it('grants the product that a valid proof names', async () => {
  const proof = await signProof(claims);

  expect(await verifyProofs([proof], keys)).toEqual([
    { productId: 'remove_ads', proof, grantedAt: GRANTED_AT },
  ]);
});

it('grants nothing for an edited proof', async () => {
  const proof = (await signProof(claims)).replace(
    encodeHex('remove_ads'),
    encodeHex('advanced_pack'),
  );

  expect(await verifyProofs([proof], keys)).toEqual([]);
});

it('grants nothing for a truncated proof', async () => {
  const proof = await signProof(claims);

  expect(await verifyProofs([proof.slice(0, -2), proof.slice(1), ''], keys)).toEqual([]);
});

it('grants nothing for another device key', async () => {
  const proof = await signProof({ ...claims, deviceKey: 'another-device-key' });

  expect(await verifyProofs([proof], keys)).toEqual([]);
});

it('grants nothing for a proof signed by another key', async () => {
  const proof = await signProof(claims, '11'.repeat(32));

  expect(await verifyProofs([proof], keys)).toEqual([]);
});

it('grants nothing in the release for a proof of the fake store', async () => {
  const releaseKeys = { ...keys, publicKey: unavailableBilling.publicKey };

  expect(await verifyProofs([await signProof(claims)], releaseKeys)).toEqual([]);
});
