import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/layout';

interface ColumnsProps {
  /** At font scale 1. Columns that no longer fit wrap to the next row. */
  minColumnWidth: number;
  children: ReactNode;
}

/** Lays its children out in equal columns. */
export function Columns({ minColumnWidth, children }: ColumnsProps): ReactNode {
  const flexBasis = minColumnWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.column, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  column: { flexGrow: 1, flexShrink: 1 },
});
