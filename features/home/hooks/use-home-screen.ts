import { getFrameworkProblems, getMissedProblems } from '@/domain/problem-selection';
import { isProblemLocked } from '@/domain/products';
import { countPassed, getProblemStates } from '@/domain/progress';
import type { Framework } from '@/domain/taxonomy';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useSuggestedProblem, type Suggestion } from '@/hooks/use-suggested-problem';
import { useContent } from '@/providers/content-context';
import { usePreferences } from '@/providers/preferences-provider';
import { useProgress } from '@/providers/progress-provider';
import { usePurchases } from '@/providers/purchases-provider';

interface HomeScreenState {
  framework: Framework;
  suggestion: Suggestion | null;
  problemCount: number;
  passedCount: number;
  missedCount: number;
  /** In the selected framework. */
  lockedCount: number;
  hasFrameworkProblems: boolean;
  hasWordingItems: boolean;
  selectFramework: (framework: Framework) => void;
  openMissedProblems: () => void;
  openWordingQuiz: () => void;
}

export function useHomeScreen(): HomeScreenState {
  const { problems, wordingItems } = useContent();
  const progress = useProgress();
  const { ownedProductIds } = usePurchases();
  const { preferences, updatePreferences } = usePreferences();
  const navigation = useStackNavigation();
  const frameworkProblems = getFrameworkProblems(problems, preferences.framework);
  const lockedProblems = frameworkProblems.filter((problem) =>
    isProblemLocked(problem, ownedProductIds),
  );

  return {
    framework: preferences.framework,
    suggestion: useSuggestedProblem(),
    problemCount: problems.length,
    passedCount: countPassed(getProblemStates(progress, problems)),
    missedCount: getMissedProblems(problems, progress).length,
    lockedCount: lockedProblems.length,
    hasFrameworkProblems: frameworkProblems.length > 0,
    hasWordingItems: wordingItems.length > 0,
    selectFramework: (framework) => updatePreferences({ framework }),
    openMissedProblems: () => navigation.push('MissedProblems'),
    openWordingQuiz: () => navigation.push('WordingQuiz'),
  };
}
