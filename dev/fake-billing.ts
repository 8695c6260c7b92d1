import { BillingError, type Billing } from '@/data/purchases/billing';
import type { ProofClaims } from '@/data/purchases/proof';
import { PRODUCT_IDS, type ProductId } from '@/domain/products';

import type { DevOptions } from './dev-options';
import { FAKE_PUBLIC_KEY, signProof } from './fake-proof';

export const SLOW_RESPONSE_MS = 3000;

const PRICES: Record<ProductId, string> = { advanced_pack: '$4.99', remove_ads: '$1.99' };

/** An in-memory store. Its purchases are outside the app's database, so they survive a reinstall. */
export class FakeBilling {
  readonly purchases: ProofClaims[] = [];
  private mode: DevOptions['billing'] = 'succeed';

  setMode(mode: DevOptions['billing']): void {
    this.mode = mode;
  }

  createBilling(deviceKey: string): Billing {
    const getPurchases = (): ProofClaims[] =>
      this.purchases.filter((purchase) => purchase.deviceKey === deviceKey);

    return {
      publicKey: FAKE_PUBLIC_KEY,
      getProducts: async () => {
        await this.simulateConnection();
        const ownedIds = getPurchases().map((purchase) => purchase.productId);
        return PRODUCT_IDS.map((id) => ({ id, price: PRICES[id], owned: ownedIds.includes(id) }));
      },
      buy: async (productId) => {
        await this.simulateAuthorization();
        const purchase = { productId, deviceKey, grantedAt: new Date().toISOString() };
        this.purchases.push(purchase);
        return signProof(purchase);
      },
      restore: async () => {
        await this.simulateAuthorization();
        return Promise.all(getPurchases().map((purchase) => signProof(purchase)));
      },
    };
  }

  private async simulateConnection(): Promise<void> {
    if (this.mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    if (this.mode === 'offline' || this.mode === 'unavailable') throw new BillingError(this.mode);
  }

  private async simulateAuthorization(): Promise<void> {
    await this.simulateConnection();
    if (this.mode === 'refuse') throw new BillingError('refused');
  }
}
