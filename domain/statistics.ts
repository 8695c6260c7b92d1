import type { Problem, WordingItem } from './content-schema';
import { indexProblemsById, type AttemptedProblem } from './problem-selection';
import type { IssueMissCount, WordingItemHistory } from './progress';
import { isCleanProblem } from './scoring';
import type { Category } from './taxonomy';

const MOST_MISSED_TAG_COUNT = 3;

export interface Ratio {
  count: number;
  total: number;
}

export interface TagMissCount {
  tag: string;
  missCount: number;
  lastSequenceNumber: number;
}

/** Returns a whole percentage, or null when `total` is 0. */
export function getPercentage({ count, total }: Ratio): number | null {
  return total === 0 ? null : Math.round((count / total) * 100);
}

/** An attempt that scored 0 credits no hit, so that flagging every line is not accuracy. */
export function getCategoryAccuracy(attempts: AttemptedProblem[], category: Category): Ratio {
  const ratio: Ratio = { count: 0, total: 0 };
  for (const { problem, lastAttempt } of attempts) {
    for (const issue of problem.issues) {
      const outcome = lastAttempt.outcomeByIssueId[issue.issueId];
      if (issue.category !== category || outcome === undefined) continue;
      ratio.total += 1;
      if (outcome === 'hit' && lastAttempt.score > 0) ratio.count += 1;
    }
  }
  return ratio;
}

/** Counts the attempted problems without issues whose last attempt was an approval. */
export function getApprovalAccuracy(attempts: AttemptedProblem[]): Ratio {
  const cleanAttempts = attempts.filter(({ problem }) => isCleanProblem(problem));
  const approvals = cleanAttempts.filter(({ lastAttempt }) => lastAttempt.flagCount === 0);
  return { count: approvals.length, total: cleanAttempts.length };
}

/** Counts the flags that were on an issue's line. */
export function getFlagPrecision(attempts: AttemptedProblem[]): Ratio {
  const ratio: Ratio = { count: 0, total: 0 };
  for (const { lastAttempt } of attempts) {
    ratio.count += lastAttempt.flagCount - lastAttempt.falseFlagCount;
    ratio.total += lastAttempt.flagCount;
  }
  return ratio;
}

export function getWordingAccuracy(items: WordingItem[], histories: WordingItemHistory[]): Ratio {
  const itemIds = new Set(items.map((item) => item.id));
  const ratio: Ratio = { count: 0, total: 0 };
  for (const history of histories.filter(({ itemId }) => itemIds.has(itemId))) {
    ratio.count += history.correctCount;
    ratio.total += history.attemptCount;
  }
  return ratio;
}

/** Ranks tags by their misses over all attempts. A tie goes to the most recent miss. */
export function getMostMissedTags(
  problems: Problem[],
  issueMissCounts: IssueMissCount[],
): TagMissCount[] {
  const problemById = indexProblemsById(problems);
  const totalByTag = new Map<string, TagMissCount>();

  for (const { problemId, issueId, missCount, lastSequenceNumber } of issueMissCounts) {
    const tag = problemById.get(problemId)?.issues.find((issue) => issue.issueId === issueId)?.tag;
    if (tag === undefined) continue;
    const total = totalByTag.get(tag) ?? { tag, missCount: 0, lastSequenceNumber: 0 };
    total.missCount += missCount;
    total.lastSequenceNumber = Math.max(total.lastSequenceNumber, lastSequenceNumber);
    totalByTag.set(tag, total);
  }

  return [...totalByTag.values()]
    .sort(
      (first, second) =>
        second.missCount - first.missCount || second.lastSequenceNumber - first.lastSequenceNumber,
    )
    .slice(0, MOST_MISSED_TAG_COUNT);
}
