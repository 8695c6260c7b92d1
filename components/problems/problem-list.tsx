import type { ReactNode } from 'react';

import { FRAMEWORK_LABELS, LEVEL_LABELS } from '@/constants/labels';
import type { Problem, Topic } from '@/domain/content-schema';
import { createSequence, type SequenceSource } from '@/domain/problem-selection';
import { isProblemLocked } from '@/domain/products';
import { getProblemState, isProblemBookmarked } from '@/domain/progress';
import { useOpenProblem } from '@/hooks/use-open-problem';
import { useContent } from '@/providers/content-context';
import { useProgress } from '@/providers/progress-provider';
import { usePurchases } from '@/providers/purchases-provider';

import { ProblemRow } from './problem-row';
import { ScreenList, type ScreenListSlots } from '../layout/screen-list';

function formatSubtitle(problem: Problem, source: SequenceSource, topics: Topic[]): string {
  const topicName = topics.find((topic) => topic.id === problem.topic)?.name;
  const parts = [
    source !== 'level' && FRAMEWORK_LABELS[problem.framework],
    source !== 'topic' && topicName,
    LEVEL_LABELS[problem.level],
  ];
  return parts.filter(Boolean).join(' · ');
}

interface ProblemListProps extends ScreenListSlots {
  problems: Problem[];
  source: SequenceSource;
}

/** Every list of problems. A tapped row starts a sequence over exactly these `problems`. */
export function ProblemList({ problems, source, ...slots }: ProblemListProps): ReactNode {
  const { topics } = useContent();
  const progress = useProgress();
  const { ownedProductIds } = usePurchases();
  const openProblem = useOpenProblem();

  return (
    <ScreenList
      {...slots}
      items={problems}
      renderRow={(problem) => (
        <ProblemRow
          title={problem.title}
          subtitle={formatSubtitle(problem, source, topics)}
          state={getProblemState(progress, problem)}
          isBookmarked={isProblemBookmarked(progress, problem)}
          isLocked={isProblemLocked(problem, ownedProductIds)}
          onPress={() => openProblem(problem, createSequence(source, problems))}
        />
      )}
    />
  );
}
