import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/domain/format';
import { createStylesHook } from '@/hooks/create-styles-hook';

import { CODE_PADDING, type DiffMetrics } from './use-diff-metrics';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface GapCellProps {
  metrics: DiffMetrics;
  /** Given in the code column. The gutter shows an ellipsis. */
  hiddenLineCount?: number;
}

/** One column's part of the separator between two hunks. */
export function GapCell({ metrics, hiddenLineCount }: GapCellProps): ReactNode {
  const styles = useStyles();
  const isInGutter = hiddenLineCount === undefined;
  return (
    <View style={[styles.cell, isInGutter && styles.gutterCell, { height: metrics.rowHeight }]}>
      {isInGutter ? (
        <Icon name="kebab-horizontal" size={metrics.gutterFontSize} />
      ) : (
        <Text
          variant="caption"
          color="textMuted"
          allowFontScaling={false}
          style={{ fontSize: metrics.gutterFontSize }}
        >
          {formatCount(hiddenLineCount, 'unchanged line')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: {
    justifyContent: 'center',
    paddingHorizontal: CODE_PADDING,
    backgroundColor: colors.surfaceMuted,
  },
  gutterCell: { alignItems: 'center' },
}));
