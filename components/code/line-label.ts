import type { DiffLine } from '@/domain/content-schema';
import { getLineNumber } from '@/domain/diff';

const KIND_LABELS: Record<DiffLine['kind'], string> = {
  add: 'Added line',
  del: 'Removed line',
  ctx: 'Line',
};

/** Returns what a screen reader says for a row: "Added line 17, flagged security", then the code. */
export function formatLineLabel(line: DiffLine, flagCategory?: string): string {
  const flagText = flagCategory ? `, flagged ${flagCategory}` : '';
  const code = line.text.trim() || 'empty';
  return `${KIND_LABELS[line.kind]} ${getLineNumber(line)}${flagText}: ${code}`;
}
