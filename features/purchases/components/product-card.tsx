import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { FeaturedCard } from '@/components/ui/featured-card';
import { IconTile } from '@/components/ui/icon-tile';
import { RowContent } from '@/components/ui/row-content';
import type { IconName } from '@/constants/indicators';
import { PRODUCT_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/layout';
import type { ProductId } from '@/domain/products';

import { BuyButton } from './buy-button';
import type { StoreSheetState } from '../hooks/use-store-sheet';

interface ProductCardProps {
  productId: ProductId;
  description: string;
  icon: IconName;
  isFeatured?: boolean;
  store: StoreSheetState;
}

export function ProductCard({
  productId,
  description,
  icon,
  isFeatured,
  store,
}: ProductCardProps): ReactNode {
  const isOwned = store.ownedProductIds.includes(productId);
  const Container = isFeatured && !isOwned ? FeaturedCard : Card;
  return (
    <Container style={styles.card}>
      <RowContent
        title={PRODUCT_LABELS[productId]}
        subtitle={description}
        leading={<IconTile icon={icon} tint={isFeatured ? 'warning' : 'neutral'} />}
        trailing={isOwned && <Badge label="Owned" icon="check" tint="success" />}
      />
      {!isOwned && (
        <BuyButton
          productId={productId}
          store={store}
          variant={isFeatured ? 'primary' : 'secondary'}
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
});
