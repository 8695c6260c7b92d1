import type { ReactNode } from 'react';

import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { StackScreen } from '@/components/layout/stack-screen';
import type { RouteProps } from '@/constants/routes';
import { getSequenceProblems } from '@/domain/problem-selection';
import { getProblemStates } from '@/domain/progress';
import { useContent } from '@/providers/content-context';
import { useProgress } from '@/providers/progress-provider';

import { NoMissedProblemsState } from '../components/no-missed-problems-state';
import { SequenceSummary } from '../components/sequence-summary';

export function SequenceEndScreen({ route }: RouteProps<'SequenceEnd'>): ReactNode {
  const { sequence } = route.params;
  const problems = getSequenceProblems(useContent().problems, sequence);
  const states = getProblemStates(useProgress(), problems);

  return (
    <StackScreen title="Finished">
      <ScreenScrollView>
        {sequence.source === 'missed' && !states.includes('missed') ? (
          <NoMissedProblemsState />
        ) : (
          <SequenceSummary source={sequence.source} states={states} />
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}
