import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { formatCount } from '@/domain/format';

import type { LeaveConfirmation } from '../hooks/use-leave-confirmation';

interface LeaveDialogProps extends LeaveConfirmation {
  flagCount: number;
}

export function LeaveDialog({ flagCount, confirmLeave, cancelLeave }: LeaveDialogProps): ReactNode {
  const message =
    flagCount > 0
      ? `Your ${formatCount(flagCount, 'flag')} will be discarded, and the attempt won’t count.`
      : 'The attempt won’t count, and you can come back to it later.';
  return (
    <ConfirmDialog
      title="Leave this review?"
      message={message}
      confirm={{ label: 'Leave', onPress: confirmLeave }}
      cancel={{ label: 'Keep reviewing', onPress: cancelLeave }}
    />
  );
}
