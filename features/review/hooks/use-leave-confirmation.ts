import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

export interface LeaveConfirmation {
  confirmLeave: () => void;
  cancelLeave: () => void;
}

/**
 * Holds back Close, the back gesture and Android back until the learner confirms.
 * While `isSaving`, they are ignored, because the attempt can no longer be discarded.
 * Returns null while nothing waits for confirmation.
 */
export function useLeaveConfirmation(isSaving: boolean): LeaveConfirmation | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(true, ({ data: { action } }) => {
    const isSubmission = action.type === 'REPLACE';
    if (isSubmission) {
      navigation.dispatch(action);
    } else if (!isSaving) {
      setPendingAction(action);
    }
  });

  if (!pendingAction) return null;
  return {
    confirmLeave: () => {
      setPendingAction(null);
      navigation.dispatch(pendingAction);
    },
    cancelLeave: () => setPendingAction(null),
  };
}
