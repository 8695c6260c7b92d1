import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { decodeSyntaxTokens } from '@/domain/syntax-tokens';
import { useTheme } from '@/providers/theme-provider';

import type { DiffCellProps } from './diff-cell-props';
import { getLineAppearance } from './line-appearance';
import { formatLineLabel } from './line-label';
import { SyntaxText } from './syntax-text';
import { CODE_PADDING } from './use-diff-metrics';

export const CodeCell = memo(function CodeCell({
  line,
  marker,
  metrics,
  onPress,
  isSelected,
}: DiffCellProps & { isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  const { codeBackground, gutterBackground } = getLineAppearance(line, marker);
  const cellStyle = [
    styles.cell,
    { height: metrics.rowHeight, backgroundColor: colors[codeBackground] },
    marker && [styles.markedCell, { borderColor: colors[gutterBackground] }],
  ];
  const code = (
    <SyntaxText
      tokens={decodeSyntaxTokens(line.text, line.syntax)}
      allowFontScaling={false}
      style={{ fontSize: metrics.fontSize, lineHeight: metrics.fontSize * 1.5 }}
    />
  );

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={formatLineLabel(line)} style={cellStyle}>
        {code}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={formatLineLabel(line, marker)}
      aria-expanded={isSelected || undefined}
      onPress={() => onPress(line, marker)}
      style={({ pressed }) => [
        cellStyle,
        (pressed || (isSelected && !marker)) && { backgroundColor: colors.accentBackground },
      ]}
    >
      {code}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', paddingHorizontal: CODE_PADDING },
  markedCell: { borderTopWidth: 1, borderBottomWidth: 1 },
});
