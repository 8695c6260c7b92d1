import type { RawContent } from '@/data/content-loader';
import type { Problem } from '@/domain/content-schema';
import { getProblemLines } from '@/domain/diff';

const SCALE_FACTOR = 10;
export const LONG_DIFF_LINE_COUNT = 600;

export const LONG_PROBLEM_TITLE = 'A 600-line pull request';

/** Joins the lines of many problems into one added file. Line ids still start at L1. */
function createLongProblem(baseProblem: Problem, problems: Problem[]): Problem {
  const lines = problems
    .flatMap(getProblemLines)
    .slice(0, LONG_DIFF_LINE_COUNT)
    .map((line, index) => ({
      ...line,
      lineId: `L${index + 1}`,
      kind: 'add' as const,
      oldNo: null,
      newNo: index + 1,
    }));
  return { ...baseProblem, title: LONG_PROBLEM_TITLE, files: [{ path: 'app/Long.php', lines }] };
}

/** Returns ten times as many problems, the first of them with a 600-line diff. */
export function createLargeContent(rawContent: RawContent): RawContent {
  // The content build has validated these; parsing them again would add to the measured launch.
  const problems = rawContent.problems as Problem[];
  const copies = problems.flatMap((problem) =>
    Array.from({ length: SCALE_FACTOR }, (_, index) => ({
      ...problem,
      id: `${problem.id}-${index}`,
    })),
  );
  return {
    ...rawContent,
    problems: copies.map((copy, index) => (index === 0 ? createLongProblem(copy, problems) : copy)),
  };
}
