import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { createErrorIndicator } from '@/constants/indicators';
import { SPACING } from '@/constants/layout';

import type { SubmissionStatus } from '../hooks/use-submission';

const SAVE_ERROR = createErrorIndicator(
  'Couldn’t save your review. Nothing is lost: send it again.',
);

interface ReviewActionsProps {
  flagCount: number;
  status: SubmissionStatus;
  onSubmit: () => void;
}

export function ReviewActions({ flagCount, status, onSubmit }: ReviewActionsProps): ReactNode {
  const hasFlags = flagCount > 0;
  const isSaving = status === 'saving';
  return (
    <>
      {status === 'failed' && <Notice {...SAVE_ERROR} />}
      <View style={styles.row}>
        <Button
          label="Approve"
          variant="secondary"
          leadingIcon="check"
          disabled={hasFlags}
          isBusy={isSaving && !hasFlags}
          onPress={onSubmit}
          style={styles.approve}
        />
        <Button
          label="Submit flags"
          count={flagCount}
          disabled={!hasFlags}
          isBusy={isSaving && hasFlags}
          onPress={onSubmit}
          style={styles.submit}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap },
  approve: { flex: 5 },
  submit: { flex: 7 },
});
