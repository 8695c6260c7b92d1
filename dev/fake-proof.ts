import type { ProofClaims } from '@/data/purchases/proof';
import { etc, signAsync } from '@noble/ed25519';

// This key pair protects nothing: only the dev entry point and the tests trust its public key.
const FAKE_PRIVATE_KEY = '5e'.repeat(32);
export const FAKE_PUBLIC_KEY = '8146640f02493af4fbc54fe33388e75dc2c937ae0b7727cc2b2afb1b75199a3e';

export async function signProof(
  claims: ProofClaims,
  privateKey: string = FAKE_PRIVATE_KEY,
): Promise<string> {
  const payload = new TextEncoder().encode(JSON.stringify(claims));
  const signature = await signAsync(payload, etc.hexToBytes(privateKey));
  return `${etc.bytesToHex(payload)}.${etc.bytesToHex(signature)}`;
}
