import type { DiffFile, DiffLine, Issue, Problem } from './content-schema';

export const DIFF_SIGNS: Record<DiffLine['kind'], string> = { add: '+', del: '-', ctx: ' ' };

interface LineLocation {
  path: string;
  line: DiffLine;
}

export function getProblemLines(problem: Problem): DiffLine[] {
  return problem.files.flatMap((file) => file.lines);
}

export function getLineLocation(problem: Problem, lineId: string): LineLocation {
  for (const { path, lines } of problem.files) {
    const line = lines.find((candidate) => candidate.lineId === lineId);
    if (line) return { path, line };
  }
  throw new Error(`Problem "${problem.id}" has no line with lineId "${lineId}"`);
}

/** Returns the new line number, or the old one for a removed line. */
export function getLineNumber(line: DiffLine): number | null {
  return line.newNo ?? line.oldNo;
}

/** Counts the unchanged lines that are collapsed between two consecutive visible lines. */
export function countHiddenLines(previousLine: DiffLine | undefined, line: DiffLine): number {
  if (!previousLine?.newNo || !line.newNo) return 0;
  return line.newNo - previousLine.newNo - 1;
}

export function countLinesOfKind(lines: DiffLine[], kind: DiffLine['kind']): number {
  return lines.filter((line) => line.kind === kind).length;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getFixFiles({ fixDiff }: Issue): DiffFile[] {
  const paths = [...new Set(fixDiff.map((line) => line.path))];
  return paths.map((path) => ({ path, lines: fixDiff.filter((line) => line.path === path) }));
}

/** Returns the number of leading spaces that all non-empty `lines` share. */
export function getCommonIndentWidth(lines: { text: string }[]): number {
  const widths = lines.filter(({ text }) => text !== '').map(({ text }) => text.search(/\S/));
  return widths.length > 0 ? Math.min(...widths) : 0;
}
