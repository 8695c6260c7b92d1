import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useAdSlot } from '@/providers/ad-slot-context';
import { usePurchases } from '@/providers/purchases-provider';

function BannerLoader(): ReactNode {
  const adSlot = useAdSlot();
  const [banner, setBanner] = useState<ReactElement | null>(null);

  useEffect(() => {
    // A failed request is the same as no fill.
    adSlot.loadBanner().then(setBanner, () => setBanner(null));
  }, [adSlot]);

  return banner;
}

/** Home stays in the stack under a review, so the banner is mounted only while Home has focus. */
export function AdBanner(): ReactNode {
  const isFocused = useIsFocused();
  const { ownedProductIds } = usePurchases();
  return isFocused && !ownedProductIds.includes('remove_ads') ? <BannerLoader /> : null;
}
