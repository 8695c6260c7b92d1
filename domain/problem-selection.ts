import type { Problem } from './content-schema';
import { isProblemLocked, type ProductId } from './products';
import { getProblemState, type LastAttempt, type Progress } from './progress';
import { LEVELS, type Framework, type Level } from './taxonomy';

export type SequenceSource = 'level' | 'topic' | 'bookmarks' | 'missed' | 'tag';

/** The list that "Next problem" follows. It is fixed when the learner opens a problem from it. */
export interface ProblemSequence {
  source: SequenceSource;
  problemIds: string[];
}

export interface AttemptedProblem {
  problem: Problem;
  lastAttempt: LastAttempt;
}

export function createSequence(source: SequenceSource, problems: Problem[]): ProblemSequence {
  return { source, problemIds: problems.map((problem) => problem.id) };
}

export function indexProblemsById(problems: Problem[]): Map<string, Problem> {
  return new Map(problems.map((problem) => [problem.id, problem]));
}

export function getSequenceProblems(problems: Problem[], sequence: ProblemSequence): Problem[] {
  const problemById = indexProblemsById(problems);
  return sequence.problemIds.flatMap((problemId) => problemById.get(problemId) ?? []);
}

export function getFrameworkProblems(problems: Problem[], framework: Framework): Problem[] {
  return problems.filter((problem) => problem.framework === framework);
}

export function getLevelProblems(
  problems: Problem[],
  framework: Framework,
  level: Level,
): Problem[] {
  return getFrameworkProblems(problems, framework).filter((problem) => problem.level === level);
}

/** Returns the problems of a topic in both frameworks, easiest level first. */
export function getTopicProblems(problems: Problem[], topicId: string): Problem[] {
  return problems
    .filter((problem) => problem.topic === topicId)
    .sort((first, second) => LEVELS.indexOf(first.level) - LEVELS.indexOf(second.level));
}

/** Returns attempted problems, oldest last attempt first. Removed problems are left out. */
export function getAttemptedProblems(problems: Problem[], progress: Progress): AttemptedProblem[] {
  const problemById = indexProblemsById(problems);
  return progress.lastAttempts.flatMap((lastAttempt) => {
    const problem = problemById.get(lastAttempt.problemId);
    return problem ? [{ problem, lastAttempt }] : [];
  });
}

/** Returns the problems whose state is `missed`, oldest last attempt first. */
export function getMissedProblems(problems: Problem[], progress: Progress): Problem[] {
  return getAttemptedProblems(problems, progress)
    .map(({ problem }) => problem)
    .filter((problem) => getProblemState(progress, problem) === 'missed');
}

/** New problems are left out, because listing one under a tag would reveal its answer. */
export function getTagProblems(problems: Problem[], progress: Progress, tag: string): Problem[] {
  return problems.filter(
    (problem) =>
      getProblemState(progress, problem) !== 'new' &&
      problem.issues.some((issue) => issue.tag === tag),
  );
}

/** Returns the first unlocked new problem, else the oldest unlocked missed one. */
export function findSuggestedProblem(
  problems: Problem[],
  progress: Progress,
  ownedProductIds: ProductId[],
): Problem | undefined {
  const unlockedProblems = problems.filter((problem) => !isProblemLocked(problem, ownedProductIds));
  return (
    unlockedProblems.find((problem) => getProblemState(progress, problem) === 'new') ??
    getMissedProblems(unlockedProblems, progress)[0]
  );
}

/** Returns the first unlocked problem after `currentProblemId`. */
export function findNextProblem(
  problems: Problem[],
  currentProblemId: string,
  ownedProductIds: ProductId[],
): Problem | undefined {
  const currentIndex = problems.findIndex((problem) => problem.id === currentProblemId);
  return problems
    .slice(currentIndex + 1)
    .find((problem) => !isProblemLocked(problem, ownedProductIds));
}
