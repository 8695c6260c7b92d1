import * as fc from 'fast-check';

import { content } from '@/test/real-content';

import { getProblemLines } from './diff';
import { scoreAttempt } from './scoring';
import { CATEGORIES } from './taxonomy';

fc.configureGlobal({ seed: 20270108, numRuns: 1000 });

const attempts = fc.constantFrom(...content.problems).chain((problem) => {
  const issueLineIds = problem.issues.flatMap((issue) => issue.lineIds);
  const [unflaggedLineId, ...otherLineIds] = getProblemLines(problem)
    .map((line) => line.lineId)
    .filter((lineId) => !issueLineIds.includes(lineId));
  // Few lines outside the issues, so that most generated scores are above 0.
  const flag = fc.record({
    lineId: fc.constantFrom(...issueLineIds, ...otherLineIds.slice(0, 3)),
    category: fc.constantFrom(...CATEGORIES),
  });
  return fc.uniqueArray(flag, { selector: ({ lineId }) => lineId }).chain((flags) =>
    fc.shuffledSubarray(flags, { minLength: flags.length }).map((shuffledFlags) => ({
      problem,
      flags,
      shuffledFlags,
      unflaggedLineId: unflaggedLineId!,
    })),
  );
});

it('keeps the score between 0 and maxScore', () => {
  fc.assert(
    fc.property(attempts, ({ problem, flags }) => {
      const { score, maxScore } = scoreAttempt(problem, flags);

      expect(score).toBeGreaterThanOrEqual(0);
      expect(score).toBeLessThanOrEqual(maxScore);
    }),
  );
});

it('gives the same result for any order of flags', () => {
  fc.assert(
    fc.property(attempts, ({ problem, flags, shuffledFlags }) => {
      const { score, passed, issueResults } = scoreAttempt(problem, flags);

      expect(scoreAttempt(problem, shuffledFlags)).toMatchObject({ score, passed, issueResults });
    }),
  );
});

it('never raises the score for a false flag', () => {
  fc.assert(
    fc.property(attempts, ({ problem, flags, unflaggedLineId }) => {
      const { score } = scoreAttempt(problem, [
        ...flags,
        { lineId: unflaggedLineId, category: 'bug' },
      ]);

      expect(score).toBeLessThanOrEqual(scoreAttempt(problem, flags).score);
    }),
  );
});
