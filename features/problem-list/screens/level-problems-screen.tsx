import type { ReactNode } from 'react';

import { StackScreen } from '@/components/layout/stack-screen';
import { NoProblemsState } from '@/components/problems/no-problems-state';
import { ProblemList } from '@/components/problems/problem-list';
import { ProgressBar } from '@/components/ui/progress-bar';
import { FRAMEWORK_LABELS, LEVEL_LABELS } from '@/constants/labels';
import type { RouteProps } from '@/constants/routes';
import { formatPassedCount } from '@/domain/progress';

import { ListHeading } from '../components/list-heading';
import { TopicFilter } from '../components/topic-filter';
import { useLevelProblemsScreen } from '../hooks/use-level-problems-screen';

export function LevelProblemsScreen({ route }: RouteProps<'LevelProblems'>): ReactNode {
  const { framework, level } = route.params;
  const { levelStates, levelTopics, visibleProblems, selectedTopicId, selectTopic } =
    useLevelProblemsScreen(framework, level);

  return (
    <StackScreen title={FRAMEWORK_LABELS[framework]}>
      <ProblemList
        source="level"
        problems={visibleProblems}
        emptyState={<NoProblemsState />}
        header={
          <>
            <ListHeading title={LEVEL_LABELS[level]} countLabel={formatPassedCount(levelStates)}>
              <ProgressBar states={levelStates} />
            </ListHeading>
            <TopicFilter
              topics={levelTopics}
              selectedTopicId={selectedTopicId}
              onSelect={selectTopic}
            />
          </>
        }
      />
    </StackScreen>
  );
}
