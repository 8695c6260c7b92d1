import { etc, hashes, verifyAsync } from '@noble/ed25519';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { z } from 'zod';

import { PRODUCT_IDS } from '@/domain/products';

import type { Entitlement } from '../database/entitlement-repository';

// Hermes has no Web Crypto, which the library uses by default.
hashes.sha512Async = async (message) =>
  new Uint8Array(await digest(CryptoDigestAlgorithm.SHA512, new Uint8Array(message)));

const PROOF_PATTERN = /^([0-9a-f]+)\.([0-9a-f]{128})$/;

const claimsSchema = z.object({
  productId: z.enum(PRODUCT_IDS),
  deviceKey: z.string(),
  grantedAt: z.iso.datetime(),
});

export type ProofClaims = z.infer<typeof claimsSchema>;

interface VerificationKeys {
  publicKey: string;
  deviceKey: string;
}

/** Returns the claims of `<payload>.<signature>`, or null if it is malformed or not authentic. */
async function readSignedClaims(proof: string, publicKey: string): Promise<ProofClaims | null> {
  const [, payloadHex, signatureHex] = PROOF_PATTERN.exec(proof) ?? [];
  if (!payloadHex || !signatureHex) return null;
  try {
    const payload = etc.hexToBytes(payloadHex);
    const signature = etc.hexToBytes(signatureHex);
    const isAuthentic = await verifyAsync(signature, payload, etc.hexToBytes(publicKey));
    return isAuthentic ? claimsSchema.parse(JSON.parse(new TextDecoder().decode(payload))) : null;
  } catch {
    return null;
  }
}

/** Returns an entitlement for each proof that `publicKey` signed for `deviceKey`. */
export async function verifyProofs(
  proofs: string[],
  { publicKey, deviceKey }: VerificationKeys,
): Promise<Entitlement[]> {
  const entitlements: Entitlement[] = [];
  for (const proof of proofs) {
    const claims = await readSignedClaims(proof, publicKey);
    if (claims?.deviceKey === deviceKey) {
      entitlements.push({ productId: claims.productId, proof, grantedAt: claims.grantedAt });
    }
  }
  return entitlements;
}
