import type { CodeLine, DiffLine } from '@/domain/content-schema';
import { getCommonIndentWidth } from '@/domain/diff';
import {
  encodeSyntaxTokens,
  removeLeadingCharacters,
  type SyntaxToken,
} from '@/domain/syntax-tokens';

import { getNewLines, getOldLines, type SourceRow } from './diff-block';
import type { Language, Tokenizer } from './tokenizer';

/** A shorter gap is shown in full, since its separator would save almost no room. */
const MIN_GAP_LINE_COUNT = 3;

interface AnnotatedRow extends SourceRow, Pick<DiffLine, 'oldNo' | 'newNo'> {
  tokens: SyntaxToken[];
}

/** Adds line numbers and tokens. The old and the new source are tokenized separately. */
export function annotateRows(
  rows: SourceRow[],
  language: Language,
  tokenize: Tokenizer,
): AnnotatedRow[] {
  const oldTokens = tokenize(getOldLines(rows), language);
  const newTokens = tokenize(getNewLines(rows), language);
  let oldLineCount = 0;
  let newLineCount = 0;

  return rows.map((row) => {
    const tokens = row.kind === 'del' ? oldTokens[oldLineCount] : newTokens[newLineCount];
    const oldNo = row.kind === 'add' ? null : ++oldLineCount;
    const newNo = row.kind === 'del' ? null : ++newLineCount;
    return { ...row, oldNo, newNo, tokens: tokens ?? [] };
  });
}

/** Returns the runs of visible rows. A file with no change and no `=` row is visible whole. */
export function selectHunks(
  rows: AnnotatedRow[],
  contextLineCount: number | 'all',
): AnnotatedRow[][] {
  const hasSelection = rows.some((row) => row.kind !== 'ctx' || row.isAlwaysVisible);
  if (contextLineCount === 'all' || !hasSelection) return [rows];

  const visibilities = rows.map((row, index) => {
    const nearbyRows = rows.slice(
      Math.max(0, index - contextLineCount),
      index + contextLineCount + 1,
    );
    return row.isAlwaysVisible || nearbyRows.some(({ kind }) => kind !== 'ctx');
  });

  const hunks: AnnotatedRow[][] = [];
  let previousVisibleIndex = -Infinity;
  for (const [index, row] of rows.entries()) {
    if (!visibilities[index]) continue;
    const gapStartIndex = previousVisibleIndex + 1;
    if (index - gapStartIndex < MIN_GAP_LINE_COUNT) {
      hunks.at(-1)?.push(...rows.slice(gapStartIndex, index + 1));
    } else {
      hunks.push([row]);
    }
    previousVisibleIndex = index;
  }
  return hunks;
}

export function removeCommonIndentation(rows: AnnotatedRow[]): AnnotatedRow[] {
  const commonWidth = getCommonIndentWidth(rows);
  return rows.map((row) => ({
    ...row,
    text: row.text.slice(commonWidth),
    tokens: removeLeadingCharacters(row.tokens, commonWidth),
  }));
}

export function createCodeLine(tokens: SyntaxToken[]): CodeLine {
  return { text: tokens.map((token) => token.text).join(''), syntax: encodeSyntaxTokens(tokens) };
}

/** Assigns consecutive line ids, continuing after `precedingLineCount` lines. */
export function createDiffLines(rows: AnnotatedRow[], precedingLineCount = 0): DiffLine[] {
  return rows.map(({ kind, oldNo, newNo, tokens }, index) => ({
    lineId: `L${precedingLineCount + index + 1}`,
    kind,
    oldNo,
    newNo,
    ...createCodeLine(tokens),
  }));
}
