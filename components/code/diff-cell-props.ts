import type { DiffLine } from '@/domain/content-schema';

import type { LineMarker } from './line-appearance';
import type { DiffMetrics } from './use-diff-metrics';

/** Receives the line's marker, so that the handler need not change whenever a marker does. */
export type LinePressHandler = (line: DiffLine, marker: LineMarker | undefined) => void;

export interface DiffCellProps {
  line: DiffLine;
  marker: LineMarker | undefined;
  metrics: DiffMetrics;
  onPress: LinePressHandler | undefined;
}
