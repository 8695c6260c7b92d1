import {
  createErrorIndicator,
  createSuccessIndicator,
  type Indicator,
} from '@/constants/indicators';
import { PRODUCT_LABELS } from '@/constants/labels';

import type { PurchaseResult } from './purchase-service';

/** Returns what the Store sheet and Settings tell the learner. A cancellation needs no message. */
export function getPurchaseMessage({
  status,
  grantedProductIds,
}: PurchaseResult): Indicator | null {
  const productNames = grantedProductIds.map((id) => PRODUCT_LABELS[id]).join(' and ');
  switch (status) {
    case 'purchased':
      return createSuccessIndicator(`Purchased: ${productNames}. Thank you!`);
    case 'restored':
      return createSuccessIndicator(`Restored: ${productNames}.`);
    case 'nothingToRestore':
      return {
        label: 'The store has no earlier purchases to restore.',
        icon: 'info',
        tint: 'neutral',
      };
    case 'offline':
      return {
        label: 'Purchases need a connection; practice stays available.',
        icon: 'cloud-offline',
        tint: 'warning',
      };
    case 'unavailable':
      return {
        label: 'The store isn’t available in this version. Everything free still works.',
        icon: 'info',
        tint: 'neutral',
      };
    case 'refused':
      return createErrorIndicator('The store declined the request. Nothing has changed.');
    case 'failed':
      return createErrorIndicator(
        'That didn’t go through. If you were charged, use Restore purchases.',
      );
    case 'cancelled':
      return null;
  }
}
