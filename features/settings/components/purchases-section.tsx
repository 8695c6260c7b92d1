import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { getPurchaseMessage } from '@/data/purchases/purchase-messages';
import { usePurchases } from '@/providers/purchases-provider';
import { useOpenSheet } from '@/providers/sheet-context';
import { useTheme } from '@/providers/theme-provider';
import { useShowToast } from '@/providers/toast-provider';

export function PurchasesSection(): ReactNode {
  const { colors } = useTheme();
  const { pendingRequest, sendRequest } = usePurchases();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();

  async function restorePurchases(): Promise<void> {
    const message = getPurchaseMessage(await sendRequest('restore'));
    if (message) showToast(message);
  }

  return (
    <Section title="Purchases">
      <RowGroup>
        <ListRow
          title="Store"
          leading={<Icon name="package" />}
          onPress={() => openSheet({ name: 'store' })}
        />
        <ListRow
          title="Restore purchases"
          leading={<Icon name="history" />}
          trailing={pendingRequest && <ActivityIndicator color={colors.textMuted} aria-hidden />}
          disabled={pendingRequest !== null}
          onPress={() => void restorePurchases()}
        />
      </RowGroup>
    </Section>
  );
}
