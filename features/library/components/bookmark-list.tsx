import type { ReactNode } from 'react';

import { ProblemList } from '@/components/problems/problem-list';
import { EmptyState, EmptyStateIcon } from '@/components/ui/empty-state';
import { isProblemBookmarked } from '@/domain/progress';
import { useSuggestedProblem } from '@/hooks/use-suggested-problem';
import { useContent } from '@/providers/content-context';
import { useProgress } from '@/providers/progress-provider';

export function BookmarkList(): ReactNode {
  const progress = useProgress();
  const suggestion = useSuggestedProblem();
  const problems = useContent().problems.filter((problem) =>
    isProblemBookmarked(progress, problem),
  );

  return (
    <ProblemList
      source="bookmarks"
      problems={problems}
      emptyState={
        <EmptyState
          graphic={<EmptyStateIcon icon="bookmark" tint="warning" />}
          title="No bookmarks yet"
          message="Tap the bookmark on an explanation to keep its problem here."
          action={suggestion && { label: 'Start a review', onPress: suggestion.startReview }}
        />
      }
    />
  );
}
