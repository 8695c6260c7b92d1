import type { Problem } from '@/domain/content-schema';
import {
  createSequence,
  findSuggestedProblem,
  getFrameworkProblems,
  getLevelProblems,
} from '@/domain/problem-selection';
import { useContent } from '@/providers/content-context';
import { usePreferences } from '@/providers/preferences-provider';
import { useProgress } from '@/providers/progress-provider';
import { usePurchases } from '@/providers/purchases-provider';

import { useOpenProblem } from './use-open-problem';

export interface Suggestion {
  problem: Problem;
  startReview: () => void;
}

/** Returns the problem to offer in the selected framework, or null when none is left. */
export function useSuggestedProblem(): Suggestion | null {
  const { problems } = useContent();
  const { framework } = usePreferences().preferences;
  const { ownedProductIds } = usePurchases();
  const progress = useProgress();
  const openProblem = useOpenProblem();

  const frameworkProblems = getFrameworkProblems(problems, framework);
  const problem = findSuggestedProblem(frameworkProblems, progress, ownedProductIds);
  if (!problem) return null;

  const sequence = createSequence('level', getLevelProblems(problems, framework, problem.level));
  return { problem, startReview: () => openProblem(problem, sequence) };
}
