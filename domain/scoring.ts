import type { Issue, Problem } from './content-schema';
import type { Flag } from './flags';
import type { Category } from './taxonomy';

export type Outcome = 'hit' | 'wrongCategory' | 'missed';

export const OUTCOME_POINTS: Record<Outcome, number> = { hit: 2, wrongCategory: 1, missed: 0 };
export const FALSE_FLAG_PENALTY = 1;
export const PASS_PERCENTAGE = 70;
const APPROVAL_POINTS = 1;

export interface IssueResult {
  issue: Issue;
  outcome: Outcome;
  /** The line of the flag that counted, or the issue's first line when it was missed. */
  lineId: string;
  /** The category of the flag that counted. Absent when the issue was missed. */
  category?: Category;
}

export interface AttemptResult {
  score: number;
  maxScore: number;
  passed: boolean;
  approved: boolean;
  issueResults: IssueResult[];
  falseFlags: Flag[];
}

/** A clean problem has no issue, so approval is its correct answer. */
export function isCleanProblem(problem: Problem): boolean {
  return problem.issues.length === 0;
}

/** Returns the lowest whole score that reaches PASS_PERCENTAGE of `maxScore`. */
export function getPassingScore(maxScore: number): number {
  return Math.ceil((maxScore * PASS_PERCENTAGE) / 100);
}

function scoreIssue(issue: Issue, flags: Flag[]): IssueResult {
  // Following the order of issue.lineIds makes the result independent of the order of flags.
  const issueFlags = issue.lineIds.flatMap((id) => flags.filter((flag) => flag.lineId === id));
  const correctFlag = issueFlags.find((flag) => flag.category === issue.category);

  if (correctFlag) return { issue, outcome: 'hit', ...correctFlag };
  if (issueFlags[0]) return { issue, outcome: 'wrongCategory', ...issueFlags[0] };
  return { issue, outcome: 'missed', lineId: issue.lineIds[0] };
}

/** Scores a submission. An empty `flags` array is an approval. */
export function scoreAttempt(problem: Problem, flags: Flag[]): AttemptResult {
  const { issues } = problem;
  const approved = flags.length === 0;
  const issueResults = issues.map((issue) => scoreIssue(issue, flags));
  const issueLineIds = issues.flatMap((issue) => issue.lineIds);
  const falseFlags = flags.filter((flag) => !issueLineIds.includes(flag.lineId));
  const details = { approved, issueResults, falseFlags };

  if (isCleanProblem(problem)) {
    const score = approved ? APPROVAL_POINTS : 0;
    return { score, maxScore: APPROVAL_POINTS, passed: approved, ...details };
  }

  const earnedPoints = issueResults.reduce((sum, { outcome }) => sum + OUTCOME_POINTS[outcome], 0);
  const score = Math.max(0, earnedPoints - falseFlags.length * FALSE_FLAG_PENALTY);
  const maxScore = issues.length * OUTCOME_POINTS.hit;
  const hasMiss = issueResults.some(({ outcome }) => outcome === 'missed');
  return { score, maxScore, passed: score >= getPassingScore(maxScore) && !hasMiss, ...details };
}
