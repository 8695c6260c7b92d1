import { CATEGORY_INDICATORS } from '@/constants/indicators';
import type { DiffLine, Problem } from '@/domain/content-schema';
import { getFileName, getLineNumber } from '@/domain/diff';
import type { Flag } from '@/domain/flags';
import type { IssueResult } from '@/domain/scoring';

/** Returns "Performance", or "Performance, not Bug" when the learner chose another category. */
export function formatIssueCategory({ issue, category }: IssueResult): string {
  const { label } = CATEGORY_INDICATORS[issue.category];
  const isWrong = category !== undefined && category !== issue.category;
  return isWrong ? `${label}, not ${CATEGORY_INDICATORS[category].label}` : label;
}

export function formatFlagCategory({ category }: Flag): string {
  return `You flagged it as ${CATEGORY_INDICATORS[category].label}`;
}

function formatLineNumber(line: DiffLine): string {
  return `${getLineNumber(line)}${line.kind === 'del' ? ' (removed)' : ''}`;
}

/** Returns "Order.php, lines 3, 4; show.blade.php, line 9". */
export function formatLineReferences(problem: Problem, lineIds: string[]): string {
  return problem.files
    .flatMap(({ path, lines }) => {
      const numbers = lines.filter((line) => lineIds.includes(line.lineId)).map(formatLineNumber);
      if (numbers.length === 0) return [];
      return `${getFileName(path)}, ${numbers.length === 1 ? 'line' : 'lines'}\u00A0${numbers.join(', ')}`;
    })
    .join('; ');
}
