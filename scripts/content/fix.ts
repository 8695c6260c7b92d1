import { diffArrays } from 'diff';

import type { Issue } from '@/domain/content-schema';

import { AuthoringError, prefixAuthoringErrors } from './authoring-error';
import { getNewLines, getOldLines, parseDiffBlock, type SourceRow } from './diff-block';
import { annotateRows, createDiffLines, removeCommonIndentation, selectHunks } from './hunks';
import type { Patch } from './problem-definition';
import { getLanguage, type Tokenizer } from './tokenizer';

/** The lines of each source file, by path. */
export type SourceTree = Record<string, string[]>;

const FIX_CONTEXT_LINE_COUNT = 2;

function applyHunk(lines: string[], hunk: SourceRow[]): string[] {
  const oldLines = getOldLines(hunk);
  const isNewFile = lines.length === 0 && oldLines.length === 0;
  if (isNewFile) return getNewLines(hunk);

  const matchIndexes = [...lines.keys()].filter((startIndex) =>
    oldLines.every((text, offset) => lines[startIndex + offset] === text),
  );
  const [matchIndex] = matchIndexes;
  if (matchIndex === undefined || matchIndexes.length > 1) {
    throw new AuthoringError(
      `hunk "${hunk[0]?.text}" matches ${matchIndexes.length} positions, expected 1`,
    );
  }
  return lines.toSpliced(matchIndex, oldLines.length, ...getNewLines(hunk));
}

/** Applies `patches` by whole lines. A patch of only added rows on a new path creates the file. */
export function applyFix(sourceTree: SourceTree, patches: Patch[]): SourceTree {
  const fixedTree = { ...sourceTree };
  for (const { path, diff } of patches) {
    fixedTree[path] = prefixAuthoringErrors(`for "${path}":`, () =>
      parseDiffBlock(diff).reduce(applyHunk, fixedTree[path] ?? []),
    );
  }
  return fixedTree;
}

function compareLines(oldLines: string[], newLines: string[]): SourceRow[] {
  return diffArrays(oldLines, newLines).flatMap(({ added, removed, value }) =>
    value.map((text): SourceRow => {
      if (added) return { kind: 'add', text };
      return { kind: removed ? 'del' : 'ctx', text };
    }),
  );
}

export function createFixDiff(
  headTree: SourceTree,
  fixedTree: SourceTree,
  tokenize: Tokenizer,
): Issue['fixDiff'] {
  const fixDiff: Issue['fixDiff'] = [];
  for (const [path, fixedLines] of Object.entries(fixedTree)) {
    const rows = compareLines(headTree[path] ?? [], fixedLines);
    if (rows.every((row) => row.kind === 'ctx')) continue;

    const annotatedRows = annotateRows(rows, getLanguage(path), tokenize);
    // Indentation is removed per hunk, so that an added import does not push the rest off screen.
    const hunks = selectHunks(annotatedRows, FIX_CONTEXT_LINE_COUNT).map(removeCommonIndentation);
    const lines = createDiffLines(hunks.flat(), fixDiff.length);
    fixDiff.push(...lines.map((line) => ({ ...line, path })));
  }
  if (fixDiff.length === 0) throw new AuthoringError('changes 0 lines, expected at least 1');
  return fixDiff;
}
