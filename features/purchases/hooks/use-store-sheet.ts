import { useEffect, useRef, useState } from 'react';

import type { Indicator } from '@/constants/indicators';
import { getPurchaseMessage } from '@/data/purchases/purchase-messages';
import type { Catalog, PurchaseResult, PurchaseStatus } from '@/data/purchases/purchase-service';
import { isPaidProblem, type ProductId } from '@/domain/products';
import { useContent } from '@/providers/content-context';
import { usePurchases, type StoreRequest } from '@/providers/purchases-provider';
import { useShowToast } from '@/providers/toast-provider';

/** These stay in the sheet as a notice. The other statuses are shown as a toast. */
const NOTICE_STATUSES: PurchaseStatus[] = [
  'offline',
  'unavailable',
  'restored',
  'nothingToRestore',
];

function getNotice(result: PurchaseResult): Indicator | null {
  return NOTICE_STATUSES.includes(result.status) ? getPurchaseMessage(result) : null;
}

function getCatalogNotice(catalog: Catalog | null): Indicator | null {
  if (!catalog || catalog.status === 'loaded') return null;
  return getNotice({ status: catalog.status, grantedProductIds: [] });
}

export interface StoreSheetState {
  /** Null while loading. */
  catalog: Catalog | null;
  ownedProductIds: ProductId[];
  pendingRequest: StoreRequest | null;
  notice: Indicator | null;
  paidProblemCount: number;
  freeProblemCount: number;
  submitRequest: (request: StoreRequest) => void;
}

export function useStoreSheet(): StoreSheetState {
  const { problems } = useContent();
  const { ownedProductIds, pendingRequest, loadCatalog, sendRequest } = usePurchases();
  const showToast = useShowToast();
  const [catalog, setCatalog] = useState<Catalog | null>(null);
  const [lastResult, setLastResult] = useState<PurchaseResult | null>(null);
  const isOpenRef = useRef(false);

  useEffect(() => {
    isOpenRef.current = true;
    void loadCatalog().then(setCatalog);
    return () => {
      isOpenRef.current = false;
    };
  }, [loadCatalog]);

  function reportResult(result: PurchaseResult): void {
    setLastResult(result);
    const message = getPurchaseMessage(result);
    const isShownAsNotice = isOpenRef.current && getNotice(result) !== null;
    if (message && !isShownAsNotice) showToast(message);
  }

  const paidProblemCount = problems.filter(isPaidProblem).length;
  return {
    catalog,
    ownedProductIds,
    pendingRequest,
    notice: lastResult ? getNotice(lastResult) : getCatalogNotice(catalog),
    paidProblemCount,
    freeProblemCount: problems.length - paidProblemCount,
    submitRequest: (request) => void sendRequest(request).then(reportResult),
  };
}
