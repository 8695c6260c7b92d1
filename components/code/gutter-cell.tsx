import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { PRESSED_OPACITY } from '@/constants/layout';
import { DIFF_SIGNS, getLineNumber } from '@/domain/diff';
import { useTheme } from '@/providers/theme-provider';

import type { DiffCellProps } from './diff-cell-props';
import { getLineAppearance } from './line-appearance';
import { CODE_PADDING } from './use-diff-metrics';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export const GutterCell = memo(function GutterCell({
  line,
  marker,
  metrics,
  onPress,
}: DiffCellProps): ReactNode {
  const { colors } = useTheme();
  const { gutterBackground, gutterText, icon } = getLineAppearance(line, marker);
  // The icon takes the first column, so a removed line's number moves to the second.
  const lineNumbers = icon ? [null, getLineNumber(line)] : [line.oldNo, line.newNo];
  const columns = lineNumbers.map((number) => String(number ?? '').padStart(metrics.digitCount));
  const cellStyle = { height: metrics.rowHeight, backgroundColor: colors[gutterBackground] };

  return (
    <Pressable
      tabIndex={-1}
      disabled={!onPress}
      onPress={() => onPress?.(line, marker)}
      style={({ pressed }) => [styles.cell, cellStyle, pressed && styles.pressed]}
    >
      <Text
        variant="code"
        color={gutterText}
        allowFontScaling={false}
        style={{ fontSize: metrics.gutterFontSize }}
      >
        {[...columns, DIFF_SIGNS[line.kind]].join(' ')}
      </Text>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={metrics.gutterFontSize + 1} color={gutterText} />
        </View>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', paddingLeft: CODE_PADDING },
  pressed: { opacity: PRESSED_OPACITY },
  icon: { position: 'absolute', left: CODE_PADDING },
});
