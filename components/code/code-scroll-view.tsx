import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '@/providers/theme-provider';

import type { DiffRow } from './diff-rows';
import { getLineAppearance } from './line-appearance';
import { CODE_PADDING, type DiffMetrics } from './use-diff-metrics';
import { Icon } from '../ui/icon';

interface CodeScrollViewProps {
  rows: DiffRow[];
  metrics: DiffMetrics;
  children: ReactNode;
}

/** Scrolls the code column as one block, with a chevron on each row that continues off screen. */
export function CodeScrollView({ rows, metrics, children }: CodeScrollViewProps): ReactNode {
  const { colors } = useTheme();
  const { characterWidth, rowHeight } = metrics;
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [scrolledColumnCount, setScrolledColumnCount] = useState(0);
  const lastVisibleColumn = scrolledColumnCount + (viewportWidth - CODE_PADDING) / characterWidth;

  return (
    <View style={styles.viewport}>
      <ScrollView
        horizontal
        tabIndex={0}
        bounces={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) =>
          setScrolledColumnCount(Math.ceil(nativeEvent.contentOffset.x / characterWidth))
        }
        scrollEventThrottle={16}
      >
        <View style={styles.content}>{children}</View>
      </ScrollView>
      {rows.map((row, index) => {
        if (row.type === 'gap' || row.line.text.length <= lastVisibleColumn) return null;
        const { gutterBackground, gutterText } = getLineAppearance(row.line, row.marker);
        const position = { top: index * rowHeight, height: rowHeight };
        return (
          <View
            key={row.key}
            testID="overflow-cue"
            style={[styles.cue, position, { backgroundColor: colors[gutterBackground] }]}
          >
            <Icon name="chevron-right" size={12} color={gutterText} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { flexGrow: 1 },
  cue: { position: 'absolute', right: 0, justifyContent: 'center', pointerEvents: 'none' },
});
