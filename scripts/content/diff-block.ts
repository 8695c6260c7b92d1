import type { DiffLine } from '@/domain/content-schema';

import { AuthoringError } from './authoring-error';

export interface SourceRow {
  kind: DiffLine['kind'];
  text: string;
  /** Set on an unchanged row that stays visible at any distance from a change. */
  isAlwaysVisible?: boolean;
}

const HUNK_MARKER = '@@';

function parseRow(row: string, rowNumber: number): SourceRow {
  const text = row.slice(1).trimEnd();
  switch (row.charAt(0)) {
    case '+':
      return { kind: 'add', text };
    case '-':
      return { kind: 'del', text };
    case '=':
      return { kind: 'ctx', text, isAlwaysVisible: true };
    case ' ':
    case '':
      return { kind: 'ctx', text };
    default:
      throw new AuthoringError(
        `row ${rowNumber} "${row}" must start with "+", "-", "=" or a space`,
      );
  }
}

/** Parses a `diff` field into hunks. Each hunk starts with a row that holds only `@@`. */
export function parseDiffBlock(diff: string): SourceRow[][] {
  const hunks: SourceRow[][] = [];
  for (const [index, row] of diff.trim().split('\n').entries()) {
    const currentHunk = hunks.at(-1);
    if (row.trimEnd() === HUNK_MARKER) {
      hunks.push([]);
    } else if (currentHunk) {
      currentHunk.push(parseRow(row, index + 1));
    } else {
      throw new AuthoringError(`starts with "${row}", expected "${HUNK_MARKER}"`);
    }
  }
  return hunks;
}

export function getOldLines(rows: SourceRow[]): string[] {
  return rows.filter((row) => row.kind !== 'add').map((row) => row.text);
}

export function getNewLines(rows: SourceRow[]): string[] {
  return rows.filter((row) => row.kind !== 'del').map((row) => row.text);
}
