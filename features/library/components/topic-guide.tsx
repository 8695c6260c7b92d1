import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CodeSnippet } from '@/components/code/code-snippet';
import { CardSection } from '@/components/ui/card-section';
import { FeaturedCard } from '@/components/ui/featured-card';
import { IconText } from '@/components/ui/icon-text';
import { IconTile } from '@/components/ui/icon-tile';
import { Prose } from '@/components/ui/prose';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { Indicator } from '@/constants/indicators';
import { FRAMEWORK_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import type { Topic, TopicExample } from '@/domain/content-schema';

const FLAWED_HEADING: Indicator = { label: 'Flag this', icon: 'x-circle-fill', tint: 'danger' };
const CORRECT_HEADING: Indicator = {
  label: 'Approve this',
  icon: 'check-circle-fill',
  tint: 'success',
};

interface ExampleSectionProps {
  heading: Indicator;
  example: TopicExample;
}

function ExampleSection({ heading, example }: ExampleSectionProps): ReactNode {
  return (
    <CardSection>
      <IconText {...heading} label={`${heading.label}: ${example.caption}`} isEmphasized />
      <CodeSnippet lines={example.lines} />
    </CardSection>
  );
}

export function TopicGuide({ topic }: { topic: Topic }): ReactNode {
  return (
    <>
      <View style={styles.heading}>
        <IconTile icon={topic.icon} tint={topic.category} />
        <Text
          variant="display"
          role="heading"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.name}
        >
          {topic.name}
        </Text>
      </View>
      <Prose>{topic.summary}</Prose>
      {topic.examplePairs.map(({ framework, flawed, correct }) => (
        <Section key={framework} title={`In ${FRAMEWORK_LABELS[framework]}`}>
          <RowGroup>
            <ExampleSection heading={FLAWED_HEADING} example={flawed} />
            <ExampleSection heading={CORRECT_HEADING} example={correct} />
          </RowGroup>
        </Section>
      ))}
      <FeaturedCard label="How to spot it">
        {topic.checklist.map((question) => (
          <IconText key={question} label={question} icon="search" tint="neutral" />
        ))}
      </FeaturedCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  name: { flex: 1 },
});
