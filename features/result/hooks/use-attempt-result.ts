import type { ResultParams } from '@/constants/routes';
import type { Problem } from '@/domain/content-schema';
import { findNextProblem, getSequenceProblems } from '@/domain/problem-selection';
import { scoreAttempt, type AttemptResult } from '@/domain/scoring';
import { useOpenProblem } from '@/hooks/use-open-problem';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useContent, useProblem } from '@/providers/content-context';
import { usePurchases } from '@/providers/purchases-provider';

interface AttemptResultState {
  problem: Problem;
  result: AttemptResult;
  retryProblem: () => void;
  openNextProblem: () => void;
}

/** The state that Result and Explanation share. */
export function useAttemptResult({ problemId, sequence, flags }: ResultParams): AttemptResultState {
  const { problems } = useContent();
  const problem = useProblem(problemId);
  const { ownedProductIds } = usePurchases();
  const openProblem = useOpenProblem();
  const navigation = useStackNavigation();

  function openNextProblem(): void {
    const sequenceProblems = getSequenceProblems(problems, sequence);
    const nextProblem = findNextProblem(sequenceProblems, problemId, ownedProductIds);
    if (nextProblem) {
      openProblem(nextProblem, sequence);
    } else {
      navigation.pushReplacingResult('SequenceEnd', { sequence });
    }
  }

  return {
    problem,
    result: scoreAttempt(problem, flags),
    retryProblem: () => openProblem(problem, sequence),
    openNextProblem,
  };
}
