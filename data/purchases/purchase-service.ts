import type { ProductId } from '@/domain/products';

import { BillingError, type Billing, type BillingErrorCode, type Product } from './billing';
import { verifyProofs } from './proof';
import type { TransactionRunner } from '../database/database';
import { readProofs, upsertEntitlements } from '../database/entitlement-repository';

/** `failed` covers an invalid proof, a failed write and an unexpected adapter error. */
type FailureStatus = BillingErrorCode | 'failed';
export type PurchaseStatus = 'purchased' | 'restored' | 'nothingToRestore' | FailureStatus;

export interface PurchaseResult {
  status: PurchaseStatus;
  grantedProductIds: ProductId[];
}

export interface Catalog {
  status: 'loaded' | FailureStatus;
  products: Product[];
}

/** Store requests report a failure in `status` and never reject. */
export interface PurchaseService {
  readOwnedProductIds(): Promise<ProductId[]>;
  loadCatalog(): Promise<Catalog>;
  buyProduct(productId: ProductId): Promise<PurchaseResult>;
  restorePurchases(): Promise<PurchaseResult>;
}

function getFailureStatus(error: unknown): FailureStatus {
  return error instanceof BillingError ? error.code : 'failed';
}

function createFailureResult(error: unknown): PurchaseResult {
  return { status: getFailureStatus(error), grantedProductIds: [] };
}

export function createPurchaseService(
  billing: Billing,
  deviceKey: string,
  runTransaction: TransactionRunner,
): PurchaseService {
  const keys = { publicKey: billing.publicKey, deviceKey };

  return {
    async readOwnedProductIds() {
      const entitlements = await verifyProofs(await runTransaction(readProofs), keys);
      return entitlements.map((entitlement) => entitlement.productId);
    },

    async loadCatalog() {
      try {
        return { status: 'loaded', products: await billing.getProducts() };
      } catch (error) {
        return { status: getFailureStatus(error), products: [] };
      }
    },

    async buyProduct(productId) {
      try {
        const [entitlement] = await verifyProofs([await billing.buy(productId)], keys);
        if (entitlement?.productId !== productId)
          return { status: 'failed', grantedProductIds: [] };

        await runTransaction((database) => upsertEntitlements(database, [entitlement]));
        return { status: 'purchased', grantedProductIds: [productId] };
      } catch (error) {
        return createFailureResult(error);
      }
    },

    async restorePurchases() {
      try {
        const proofs = await billing.restore();
        if (proofs.length === 0) return { status: 'nothingToRestore', grantedProductIds: [] };

        const entitlements = await verifyProofs(proofs, keys);
        await runTransaction((database) => upsertEntitlements(database, entitlements));
        const grantedProductIds = entitlements.map((entitlement) => entitlement.productId);
        return { status: entitlements.length > 0 ? 'restored' : 'failed', grantedProductIds };
      } catch (error) {
        return createFailureResult(error);
      }
    },
  };
}
