import type { DiffLine, Issue, Problem } from '@/domain/content-schema';
import type { LastAttempt, ProblemState, Progress, WordingItemHistory } from '@/domain/progress';

export function buildLine(overrides: Partial<DiffLine> = {}): DiffLine {
  return {
    lineId: 'L1',
    kind: 'add',
    oldNo: null,
    newNo: 1,
    text: 'code',
    syntax: '',
    ...overrides,
  };
}

export function buildIssue(overrides: Partial<Issue> = {}): Issue {
  return {
    issueId: 'issue',
    lineIds: ['L1'],
    category: 'bug',
    tag: 'Logic error',
    title: 'Title',
    explanation: 'Explanation',
    detectionHint: 'Hint',
    reviewComment: 'Comment',
    fixDiff: [{ ...buildLine(), path: 'app/File.php' }],
    glossaryIds: [],
    ...overrides,
  };
}

/** The problem has the lines L1 to L12. */
export function buildProblem(overrides: Partial<Problem> = {}): Problem {
  const lines = Array.from({ length: 12 }, (_, index) =>
    buildLine({ lineId: `L${index + 1}`, newNo: index + 1 }),
  );
  return {
    id: 'problem',
    framework: 'laravel',
    level: 'beginner',
    frameworkArea: 'Controller',
    topic: 'xss',
    title: 'Title',
    description: 'Description',
    verdictSummary: 'Summary',
    estMinutes: 2,
    files: [{ path: 'app/File.php', lines }],
    issues: [buildIssue()],
    safeLines: [],
    glossaryIds: [],
    ...overrides,
  };
}

/** Issue N is a bug on line LN. */
export function buildProblemWithIssueCount(issueCount: number) {
  const issues = Array.from({ length: issueCount }, (_, index) =>
    buildIssue({ issueId: `issue-${index + 1}`, lineIds: [`L${index + 1}`] }),
  );
  return buildProblem({ issues });
}

export function buildFlags(categoryByLineId: Record<string, Issue['category']>) {
  return Object.entries(categoryByLineId).map(([lineId, category]) => ({ lineId, category }));
}

export function buildLastAttempt(overrides: Partial<LastAttempt> = {}): LastAttempt {
  return {
    problemId: 'problem',
    score: 2,
    flagCount: 1,
    falseFlagCount: 0,
    outcomeByIssueId: {},
    ...overrides,
  };
}

/** The problems count as attempted in the order of `stateByProblemId`. */
export function buildProgress(stateByProblemId: Record<string, ProblemState> = {}): Progress {
  const entries = Object.entries(stateByProblemId);
  return {
    statusByProblemId: Object.fromEntries(
      entries.map(([id, state]) => [id, { state, bookmarked: false }]),
    ),
    lastAttempts: entries.map(([problemId]) => buildLastAttempt({ problemId })),
    issueMissCounts: [],
    wordingHistories: [],
  };
}

export function buildWordingHistory(overrides: Partial<WordingItemHistory>): WordingItemHistory {
  return {
    itemId: 'item',
    attemptCount: 1,
    correctCount: 1,
    isLastAttemptCorrect: true,
    ...overrides,
  };
}
