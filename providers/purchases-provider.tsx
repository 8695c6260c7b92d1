import { createContext, useRef, useState, type ReactNode } from 'react';

import type { Catalog, PurchaseResult, PurchaseService } from '@/data/purchases/purchase-service';
import type { ProductId } from '@/domain/products';

import { useRequiredContext } from './use-required-context';

/** A product id buys that product. */
export type StoreRequest = ProductId | 'restore';

interface PurchasesValue {
  ownedProductIds: ProductId[];
  pendingRequest: StoreRequest | null;
  loadCatalog: () => Promise<Catalog>;
  /** While one request is pending, a second one is not sent and resolves as `cancelled`. */
  sendRequest: (request: StoreRequest) => Promise<PurchaseResult>;
}

const PurchasesContext = createContext<PurchasesValue | null>(null);

interface PurchasesProviderProps {
  initialOwnedProductIds: ProductId[];
  service: PurchaseService;
  children: ReactNode;
}

/** Holds the pending request above the Store sheet, so that closing the sheet does not lose it. */
export function PurchasesProvider({
  initialOwnedProductIds,
  service,
  children,
}: PurchasesProviderProps): ReactNode {
  const [ownedProductIds, setOwnedProductIds] = useState(initialOwnedProductIds);
  const [pendingRequest, setPendingRequest] = useState<StoreRequest | null>(null);
  const isPendingRef = useRef(false);
  const { loadCatalog, buyProduct, restorePurchases } = service;

  async function sendRequest(request: StoreRequest): Promise<PurchaseResult> {
    if (isPendingRef.current) return { status: 'cancelled', grantedProductIds: [] };
    isPendingRef.current = true;
    setPendingRequest(request);

    const result = await (request === 'restore' ? restorePurchases() : buyProduct(request));

    setOwnedProductIds((productIds) => [...new Set([...productIds, ...result.grantedProductIds])]);
    setPendingRequest(null);
    isPendingRef.current = false;
    return result;
  }

  return (
    <PurchasesContext value={{ ownedProductIds, pendingRequest, loadCatalog, sendRequest }}>
      {children}
    </PurchasesContext>
  );
}

export function usePurchases(): PurchasesValue {
  return useRequiredContext(PurchasesContext, 'PurchasesProvider');
}
