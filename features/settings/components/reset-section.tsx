import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { createErrorIndicator, createSuccessIndicator } from '@/constants/indicators';
import { useProgressActions } from '@/providers/progress-provider';
import { useShowToast } from '@/providers/toast-provider';

const RESET_SUCCESS = createSuccessIndicator('Progress reset. You have a fresh start.');
const RESET_ERROR = createErrorIndicator('Couldn’t reset. Your progress is unchanged.');

export function ResetSection(): ReactNode {
  const { resetProgress } = useProgressActions();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmReset(): void {
    setIsConfirming(false);
    resetProgress().then(
      () => showToast(RESET_SUCCESS),
      () => showToast(RESET_ERROR),
    );
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title="Reset progress"
          titleColor="danger"
          leading={<Icon name="trash" color="danger" />}
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title="Reset your progress?"
          message="This erases your attempts, bookmarks and quiz answers for good. Your purchases and settings stay."
          confirm={{ label: 'Reset', onPress: confirmReset }}
          cancel={{ label: 'Keep progress', onPress: () => setIsConfirming(false) }}
        />
      )}
    </>
  );
}
