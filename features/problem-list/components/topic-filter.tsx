import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SPACING } from '@/constants/layout';
import type { Topic } from '@/domain/content-schema';

interface TopicFilterProps {
  topics: Topic[];
  selectedTopicId: string | null;
  onSelect: (topicId: string | null) => void;
}

export function TopicFilter({ topics, selectedTopicId, onSelect }: TopicFilterProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Topic"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {[{ id: null, name: 'All topics' }, ...topics].map(({ id, name }) => (
        <Chip
          key={name}
          label={name}
          isSelected={id === selectedTopicId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.screenMargin },
  content: { gap: SPACING.smallGap, paddingHorizontal: SPACING.screenMargin },
});
