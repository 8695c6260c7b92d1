import type { Problem } from '@/domain/content-schema';
import type { ProblemSequence } from '@/domain/problem-selection';
import { isProblemLocked } from '@/domain/products';
import { usePurchases } from '@/providers/purchases-provider';
import { useOpenSheet } from '@/providers/sheet-context';

import { useStackNavigation } from './use-stack-navigation';

/** The only route to the review screen. A locked problem opens the Store sheet instead. */
export function useOpenProblem(): (problem: Problem, sequence: ProblemSequence) => void {
  const { ownedProductIds } = usePurchases();
  const openSheet = useOpenSheet();
  const navigation = useStackNavigation();

  return (problem, sequence) => {
    if (isProblemLocked(problem, ownedProductIds)) {
      openSheet({ name: 'store' });
    } else {
      navigation.pushReplacingResult('Review', { problemId: problem.id, sequence });
    }
  };
}
