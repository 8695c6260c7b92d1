import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import type { ResultParams } from '@/constants/routes';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useContent } from '@/providers/content-context';

interface ResultLinksProps {
  params: ResultParams;
  topicId: string;
}

export function ResultLinks({ params, topicId }: ResultLinksProps): ReactNode {
  const navigation = useStackNavigation();
  const topic = useContent().topics.find(({ id }) => id === topicId);
  return (
    <RowGroup>
      <ListRow
        title="See the answers in the diff"
        leading={<Icon name="file-diff" size={20} />}
        onPress={() => navigation.push('Answers', params)}
      />
      {topic && (
        <ListRow
          title={`Guide: ${topic.name}`}
          leading={<Icon name="book" size={20} />}
          onPress={() => navigation.push('Topic', { topicId })}
        />
      )}
    </RowGroup>
  );
}
