import type { ReactNode } from 'react';

import { SheetButton } from '@/components/overlays/sheet-button';
import type { ButtonAppearance } from '@/components/ui/button-content';
import { PRODUCT_LABELS } from '@/constants/labels';
import type { Product } from '@/data/purchases/billing';
import type { ProductId } from '@/domain/products';

import type { StoreSheetState } from '../hooks/use-store-sheet';

function getAppearance(
  productId: ProductId,
  product: Product | undefined,
  { catalog, pendingRequest }: StoreSheetState,
): ButtonAppearance {
  if (pendingRequest === productId) {
    return { label: 'Waiting for the store', isBusy: true, disabled: true };
  }
  if (!catalog) return { label: 'Loading the price', isBusy: true, disabled: true };
  if (catalog.status === 'unavailable') return { label: 'Not available', disabled: true };

  const disabled = pendingRequest !== null;
  if (!product) return { label: 'Buy', disabled };
  return { label: product.owned ? 'Already bought · Restore' : `Buy · ${product.price}`, disabled };
}

interface BuyButtonProps {
  productId: ProductId;
  store: StoreSheetState;
  variant: ButtonAppearance['variant'];
}

export function BuyButton({ productId, store, variant }: BuyButtonProps): ReactNode {
  const product = store.catalog?.products.find(({ id }) => id === productId);
  const appearance = getAppearance(productId, product, store);
  return (
    <SheetButton
      {...appearance}
      variant={variant}
      accessibilityDetail={PRODUCT_LABELS[productId]}
      onPress={() => store.submitRequest(product?.owned ? 'restore' : productId)}
    />
  );
}
