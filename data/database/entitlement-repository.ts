import type { ProductId } from '@/domain/products';

import type { Database } from './database';

/** Ownership is not stored: a product is owned while its `proof` verifies. */
export interface Entitlement {
  productId: ProductId;
  proof: string;
  grantedAt: string;
}

export async function readProofs(database: Database): Promise<string[]> {
  const rows = await database.getAllAsync<{ proof: string }>('SELECT proof FROM entitlement', []);
  return rows.map((row) => row.proof);
}

export async function upsertEntitlements(
  database: Database,
  entitlements: Entitlement[],
): Promise<void> {
  for (const { productId, proof, grantedAt } of entitlements) {
    await database.runAsync(
      'INSERT OR REPLACE INTO entitlement (product_id, proof, granted_at) VALUES (?, ?, ?)',
      [productId, proof, grantedAt],
    );
  }
}
