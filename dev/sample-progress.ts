import type { Content } from '@/data/content-loader';
import type { Database } from '@/data/database/database';
import {
  deleteProgress,
  insertAttempt,
  insertWordingAttempt,
  updateBookmark,
} from '@/data/database/progress-writer';
import type { Problem } from '@/domain/content-schema';
import type { Flag } from '@/domain/flags';
import { isPaidProblem } from '@/domain/products';

import type { SampleName } from './dev-options';

interface SampleAttempt {
  problem: Problem;
  flags: Flag[];
}

export function getCorrectFlags(problem: Problem): Flag[] {
  return problem.issues.map(({ lineIds, category }) => ({ lineId: lineIds[0], category }));
}

function createPassingAttempt(problem: Problem): SampleAttempt {
  return { problem, flags: getCorrectFlags(problem) };
}

/** Every third attempt misses the first issue and flags a safe line instead. */
function createMixedAttempt(problem: Problem, index: number): SampleAttempt {
  if (index % 3 !== 1) return createPassingAttempt(problem);
  const falseFlags = problem.safeLines.map(({ lineId }): Flag => ({ lineId, category: 'bug' }));
  return { problem, flags: [...getCorrectFlags(problem).slice(1), ...falseFlags.slice(0, 1)] };
}

function repeatToLength(problems: Problem[], length: number): Problem[] {
  const repeatCount = Math.ceil(length / problems.length);
  return Array.from({ length: repeatCount }, () => problems)
    .flat()
    .slice(0, length);
}

function createSampleAttempts(sampleName: SampleName, problems: Problem[]): SampleAttempt[] {
  const freeProblems = problems.filter((problem) => !isPaidProblem(problem));
  switch (sampleName) {
    case 'partial':
      return freeProblems.filter((_, index) => index % 11 < 6).map(createMixedAttempt);
    case 'freePassed':
      return freeProblems.map(createPassingAttempt);
    case 'allPassed':
      return problems.map(createPassingAttempt);
    case 'attempts100':
      return repeatToLength(problems, 100).map(createMixedAttempt);
    case 'attempts10000':
      return repeatToLength(problems, 10_000).map(createMixedAttempt);
  }
}

/** Replaces the stored progress with the named sample. */
export async function writeSampleProgress(
  database: Database,
  sampleName: SampleName,
  { problems, wordingItems }: Content,
): Promise<void> {
  await deleteProgress(database);
  const attempts = createSampleAttempts(sampleName, problems);
  for (const attempt of attempts) {
    await insertAttempt(database, { ...attempt, startedAt: new Date() });
  }
  for (const { problem } of attempts.slice(1, 4)) {
    await updateBookmark(database, problem.id, true);
  }
  for (const [index, item] of wordingItems.slice(0, 10).entries()) {
    await insertWordingAttempt(database, item.id, index < 7 ? 'good' : 'vague');
  }
}
