import { getAttemptedProblems } from '@/domain/problem-selection';
import {
  getApprovalAccuracy,
  getCategoryAccuracy,
  getFlagPrecision,
  getMostMissedTags,
  getPercentage,
  getWordingAccuracy,
  type Ratio,
  type TagMissCount,
} from '@/domain/statistics';
import { CATEGORIES, type Category } from '@/domain/taxonomy';
import { useContent } from '@/providers/content-context';
import { useProgress } from '@/providers/progress-provider';

export interface CategoryAccuracy {
  category: Category;
  /** Null when no issue of the category has been attempted. */
  percentage: number | null;
}

interface StatsScreenState {
  hasAttempts: boolean;
  categoryAccuracies: CategoryAccuracy[];
  approvalAccuracy: Ratio;
  flagPrecision: Ratio;
  wordingAccuracy: Ratio;
  mostMissedTags: TagMissCount[];
}

export function useStatsScreen(): StatsScreenState {
  const { problems, wordingItems } = useContent();
  const progress = useProgress();
  const attempts = getAttemptedProblems(problems, progress);

  return {
    hasAttempts: attempts.length > 0,
    categoryAccuracies: CATEGORIES.map((category) => ({
      category,
      percentage: getPercentage(getCategoryAccuracy(attempts, category)),
    })),
    approvalAccuracy: getApprovalAccuracy(attempts),
    flagPrecision: getFlagPrecision(attempts),
    wordingAccuracy: getWordingAccuracy(wordingItems, progress.wordingHistories),
    mostMissedTags: getMostMissedTags(problems, progress.issueMissCounts),
  };
}
