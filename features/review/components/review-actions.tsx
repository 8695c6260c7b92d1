import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { createErrorIndicator } from '@/constants/indicators';
import { SPACING } from '@/constants/layout';

const SAVE_ERROR = createErrorIndicator(
  'Couldn’t save your review. Nothing is lost: send it again.',
);

interface ReviewActionsProps {
  flagCount: number;
  hasSaveFailed: boolean;
  onSubmit: () => void;
}

export function ReviewActions({
  flagCount,
  hasSaveFailed,
  onSubmit,
}: ReviewActionsProps): ReactNode {
  return (
    <>
      {hasSaveFailed && <Notice {...SAVE_ERROR} />}
      <View style={styles.row}>
        <Button
          label="Approve"
          variant="secondary"
          leadingIcon="check"
          disabled={flagCount > 0}
          onPress={onSubmit}
          style={styles.approve}
        />
        <Button
          label="Submit flags"
          count={flagCount}
          disabled={flagCount === 0}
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
