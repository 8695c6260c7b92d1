import type { ReactNode } from 'react';

import { StackScreen } from '@/components/layout/stack-screen';
import { ProblemList } from '@/components/problems/problem-list';
import { Text } from '@/components/ui/text';
import { getMissedProblems } from '@/domain/problem-selection';
import { useContent } from '@/providers/content-context';
import { useProgress } from '@/providers/progress-provider';

import { ListHeading } from '../components/list-heading';
import { NoMissedProblemsState } from '../components/no-missed-problems-state';

export function MissedProblemsScreen(): ReactNode {
  const missedProblems = getMissedProblems(useContent().problems, useProgress());
  const heading = (
    <ListHeading title="Weak spots" countLabel={`${missedProblems.length} to try again`}>
      <Text color="textMuted">Oldest miss first. A problem leaves this list when you pass it.</Text>
    </ListHeading>
  );

  return (
    <StackScreen title="Practice">
      <ProblemList
        source="missed"
        problems={missedProblems}
        header={missedProblems.length > 0 ? heading : undefined}
        emptyState={<NoMissedProblemsState />}
      />
    </StackScreen>
  );
}
