import { useEffect, useRef, useState } from 'react';

import { createErrorIndicator, type Indicator } from '@/constants/indicators';
import { getPurchaseMessage } from '@/data/purchases/purchase-messages';
import type { Catalog, PurchaseResult, PurchaseStatus } from '@/data/purchases/purchase-service';
import { isPaidProblem, type ProductId } from '@/domain/products';
import { useContent } from '@/providers/content-context';
import { usePurchases, type StoreRequest } from '@/providers/purchases-provider';
import { useShowToast } from '@/providers/toast-provider';

const CATALOG_ERROR = createErrorIndicator('Couldn’t load the prices. Try again in a moment.');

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
  return getNotice({ status: catalog.status, grantedProductIds: [] }) ?? CATALOG_ERROR;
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
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  // Reloads after each result: a purchase that was charged but not stored then shows as owned.
  useEffect(() => {
    void loadCatalog().then(setCatalog);
  }, [loadCatalog, lastResult]);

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
