import type { ReactNode } from 'react';

import { StackScreen } from '@/components/layout/stack-screen';
import { ProblemList } from '@/components/problems/problem-list';
import { Text } from '@/components/ui/text';
import type { RouteProps } from '@/constants/routes';
import { getTagProblems } from '@/domain/problem-selection';
import { formatPassedCount, getProblemStates } from '@/domain/progress';
import { useContent } from '@/providers/content-context';
import { useProgress } from '@/providers/progress-provider';

import { ListHeading } from '../components/list-heading';

export function TagProblemsScreen({ route }: RouteProps<'TagProblems'>): ReactNode {
  const { tag } = route.params;
  const progress = useProgress();
  const problems = getTagProblems(useContent().problems, progress, tag);
  const countLabel = formatPassedCount(getProblemStates(progress, problems));

  return (
    <StackScreen title="Most missed">
      <ProblemList
        source="tag"
        problems={problems}
        header={
          <ListHeading title={tag} countLabel={countLabel}>
            <Text color="textMuted">The problems you have tried that hold this mistake.</Text>
          </ListHeading>
        }
      />
    </StackScreen>
  );
}
