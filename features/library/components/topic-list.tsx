import type { ReactNode } from 'react';

import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { Topic } from '@/domain/content-schema';
import { getTopicProblems } from '@/domain/problem-selection';
import { formatPassedCount, getProblemStates } from '@/domain/progress';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useContent } from '@/providers/content-context';
import { useProgress } from '@/providers/progress-provider';

const TOPIC_GROUPS = [
  { title: 'What seniors check first', isCore: true },
  { title: 'More topics', isCore: false },
];

function TopicRow({ topic }: { topic: Topic }): ReactNode {
  const navigation = useStackNavigation();
  const problems = getTopicProblems(useContent().problems, topic.id);
  const states = getProblemStates(useProgress(), problems);
  return (
    <ListRow
      title={topic.name}
      subtitle={topic.tagline}
      accessibilityDetail={formatPassedCount(states)}
      leading={<IconTile icon={topic.icon} tint={topic.category} />}
      onPress={() => navigation.push('Topic', { topicId: topic.id })}
    >
      <ProgressBar states={states} />
    </ListRow>
  );
}

export function TopicList(): ReactNode {
  const { topics } = useContent();
  return (
    <ScreenScrollView>
      {TOPIC_GROUPS.map(({ title, isCore }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {topics
              .filter((topic) => topic.isCore === isCore)
              .map((topic) => (
                <TopicRow key={topic.id} topic={topic} />
              ))}
          </RowGroup>
        </Section>
      ))}
    </ScreenScrollView>
  );
}
