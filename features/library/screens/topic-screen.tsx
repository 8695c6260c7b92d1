import type { ReactNode } from 'react';

import { StackScreen } from '@/components/layout/stack-screen';
import { ProblemList } from '@/components/problems/problem-list';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import type { RouteProps } from '@/constants/routes';
import { formatPassedCount } from '@/domain/progress';

import { TopicGuide } from '../components/topic-guide';
import { useTopicScreen } from '../hooks/use-topic-screen';

export function TopicScreen({ route }: RouteProps<'Topic'>): ReactNode {
  const { topic, problems, states, mainAction } = useTopicScreen(route.params.topicId);
  return (
    <StackScreen title="Topic" footer={mainAction && <Button {...mainAction} />}>
      <ProblemList
        source="topic"
        problems={problems}
        header={
          <>
            <TopicGuide topic={topic} />
            {problems.length > 0 && <Section title={`Problems · ${formatPassedCount(states)}`} />}
          </>
        }
      />
    </StackScreen>
  );
}
