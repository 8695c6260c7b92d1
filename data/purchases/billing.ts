import type { ProductId } from '@/domain/products';

export interface Product {
  id: ProductId;
  /** Formatted by the store in the buyer's currency. */
  price: string;
  /** Whether the store has a purchase on record. Only a verified proof unlocks the product. */
  owned: boolean;
}

export type BillingErrorCode = 'offline' | 'refused' | 'cancelled' | 'unavailable';

export class BillingError extends Error {
  readonly code: BillingErrorCode;

  constructor(code: BillingErrorCode) {
    super(`Billing request failed with code "${code}"`);
    this.code = code;
  }
}

/** A store connection for one device key. Each method rejects with a BillingError on failure. */
export interface Billing {
  /** The Ed25519 key that verifies this store's proofs, in hexadecimal. */
  publicKey: string;
  getProducts(): Promise<Product[]>;
  /** Resolves to a signed proof. */
  buy(productId: ProductId): Promise<string>;
  /** Resolves to a signed proof for each earlier purchase. */
  restore(): Promise<string[]>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

/** The release has no billing library. No proof verifies against its empty key. */
export const unavailableBilling: Billing = {
  publicKey: '',
  getProducts: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
