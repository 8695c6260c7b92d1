import type { DiffLine } from '@/domain/content-schema';
import { countHiddenLines } from '@/domain/diff';

import type { LineMarker } from './line-appearance';

export type LineMarkers = Record<string, LineMarker>;

export type DiffRow =
  | { type: 'line'; key: string; line: DiffLine; marker: LineMarker | undefined }
  | { type: 'gap'; key: string; hiddenLineCount: number };

/** Returns a row for each line, and a gap row wherever the line numbers skip. */
export function createDiffRows(
  lines: DiffLine[],
  markers: LineMarkers = {},
  precedingLine?: DiffLine,
): DiffRow[] {
  return lines.flatMap((line, index): DiffRow[] => {
    const { lineId } = line;
    const lineRow: DiffRow = { type: 'line', key: lineId, line, marker: markers[lineId] };
    const hiddenLineCount = countHiddenLines(lines[index - 1] ?? precedingLine, line);
    if (hiddenLineCount === 0) return [lineRow];
    return [{ type: 'gap', key: `gap-${lineId}`, hiddenLineCount }, lineRow];
  });
}
