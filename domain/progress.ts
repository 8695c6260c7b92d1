import type { Problem } from './content-schema';
import type { Outcome } from './scoring';

export type ProblemState = 'new' | 'passed' | 'missed';

interface ProblemStatus {
  state: ProblemState;
  bookmarked: boolean;
}

export interface LastAttempt {
  problemId: string;
  score: number;
  flagCount: number;
  falseFlagCount: number;
  outcomeByIssueId: Record<string, Outcome>;
}

export interface IssueMissCount {
  problemId: string;
  issueId: string;
  missCount: number;
  /** Higher for a more recent miss. */
  lastSequenceNumber: number;
}

export interface WordingItemHistory {
  itemId: string;
  attemptCount: number;
  correctCount: number;
  isLastAttemptCorrect: boolean;
}

/** Aggregates of the stored attempts. Their size follows the content, not the attempt count. */
export interface Progress {
  statusByProblemId: Record<string, ProblemStatus>;
  /** One for each attempted problem, oldest first. */
  lastAttempts: LastAttempt[];
  issueMissCounts: IssueMissCount[];
  /** One for each answered item, least recently answered first. */
  wordingHistories: WordingItemHistory[];
}

export function getProblemState(progress: Progress, problem: Problem): ProblemState {
  return progress.statusByProblemId[problem.id]?.state ?? 'new';
}

export function getProblemStates(progress: Progress, problems: Problem[]): ProblemState[] {
  return problems.map((problem) => getProblemState(progress, problem));
}

export function isProblemBookmarked(progress: Progress, problem: Problem): boolean {
  return progress.statusByProblemId[problem.id]?.bookmarked ?? false;
}

export function countPassed(states: ProblemState[]): number {
  return states.filter((state) => state === 'passed').length;
}

/** Returns "2 of 10 passed". */
export function formatPassedCount(states: ProblemState[]): string {
  return `${countPassed(states)} of ${states.length} passed`;
}
