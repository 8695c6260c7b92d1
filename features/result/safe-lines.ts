import type { Problem, SafeLine } from '@/domain/content-schema';
import type { Flag } from '@/domain/flags';

/** A flagged safe line is explained with its false flag instead. */
export function getUnflaggedSafeLines(problem: Problem, falseFlags: Flag[]): SafeLine[] {
  return problem.safeLines.filter(
    ({ lineId }) => !falseFlags.some((flag) => flag.lineId === lineId),
  );
}

export function getFalseFlagReason(problem: Problem, { lineId }: Flag): string {
  const safeLine = problem.safeLines.find((candidate) => candidate.lineId === lineId);
  return safeLine?.reason ?? 'Nothing on this line needs a review comment.';
}
