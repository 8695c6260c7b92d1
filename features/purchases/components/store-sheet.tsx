import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SheetButton } from '@/components/overlays/sheet-button';
import { SheetTitle } from '@/components/overlays/sheet-title';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

import { ProductCard } from './product-card';
import { useStoreSheet } from '../hooks/use-store-sheet';

export function StoreSheet(): ReactNode {
  const store = useStoreSheet();
  return (
    <>
      <View>
        <SheetTitle>Store</SheetTitle>
        <Text color="textMuted">
          Pay once. All {store.freeProblemCount} other problems stay free.
        </Text>
      </View>
      <ProductCard
        productId="advanced_pack"
        description={`${store.paidProblemCount} problems that mix categories`}
        icon="mortar-board"
        isFeatured
        store={store}
      />
      <ProductCard
        productId="remove_ads"
        description="No banner on Home"
        icon="eye-closed"
        store={store}
      />
      {store.notice && <Notice {...store.notice} />}
      <SheetButton
        label="Restore purchases"
        variant="plain"
        isBusy={store.pendingRequest === 'restore'}
        disabled={store.pendingRequest !== null || store.catalog?.status === 'unavailable'}
        onPress={() => store.submitRequest('restore')}
      />
    </>
  );
}
