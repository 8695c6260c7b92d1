import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DiffLine } from '@/domain/content-schema';

import { CodeCell } from './code-cell';
import { CodeScrollView } from './code-scroll-view';
import type { LinePressHandler } from './diff-cell-props';
import { createDiffRows, type LineMarkers } from './diff-rows';
import { GapCell } from './gap-cell';
import { GutterCell } from './gutter-cell';
import { useDiffMetrics } from './use-diff-metrics';

export interface DiffViewProps {
  lines: DiffLine[];
  /** Renders only this many of `lines`, in a gutter that is sized for all of them. */
  maxLineCount?: number;
  /** The line before `lines` when they continue a file, so that a gap between them is shown. */
  precedingLine?: DiffLine;
  /** Markers by lineId. */
  markers?: LineMarkers;
  /** Keeps this line highlighted as if it were pressed. */
  selectedLineId?: string | null;
  /** Makes the lines tappable. A new function re-renders every row. */
  onPressLine?: LinePressHandler;
}

/** The app's one diff renderer: a fixed gutter beside code that scrolls horizontally. */
export function DiffView({
  lines,
  maxLineCount,
  precedingLine,
  markers,
  selectedLineId,
  onPressLine,
}: DiffViewProps): ReactNode {
  const metrics = useDiffMetrics(lines);
  const rows = createDiffRows(lines.slice(0, maxLineCount), markers, precedingLine);
  const cellProps = { metrics, onPress: onPressLine };

  return (
    <View style={styles.columns}>
      <View aria-hidden style={{ width: metrics.gutterWidth }}>
        {rows.map((row) =>
          row.type === 'gap' ? (
            <GapCell key={row.key} metrics={metrics} />
          ) : (
            <GutterCell key={row.key} line={row.line} marker={row.marker} {...cellProps} />
          ),
        )}
      </View>
      <CodeScrollView rows={rows} metrics={metrics}>
        {rows.map((row) =>
          row.type === 'gap' ? (
            <GapCell key={row.key} metrics={metrics} hiddenLineCount={row.hiddenLineCount} />
          ) : (
            <CodeCell
              key={row.key}
              line={row.line}
              marker={row.marker}
              isSelected={row.line.lineId === selectedLineId}
              {...cellProps}
            />
          ),
        )}
      </CodeScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
});
