import type { ReactNode } from 'react';

import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { StackScreen } from '@/components/layout/stack-screen';
import { PointsRow } from '@/components/problems/points-row';
import { CardSection } from '@/components/ui/card-section';
import { FeaturedCard } from '@/components/ui/featured-card';
import { IconText } from '@/components/ui/icon-text';
import { IconTile } from '@/components/ui/icon-tile';
import { RowContent } from '@/components/ui/row-content';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import {
  CATEGORY_INDICATORS,
  FALSE_FLAG_INDICATOR,
  OUTCOME_INDICATORS,
} from '@/constants/indicators';
import { FALSE_FLAG_PENALTY, OUTCOME_POINTS, PASS_PERCENTAGE } from '@/domain/scoring';
import type { Category } from '@/domain/taxonomy';

const POINT_RULES = [
  {
    indicator: OUTCOME_INDICATORS.hit,
    points: OUTCOME_POINTS.hit,
    subtitle: 'Any line of an issue, with its category',
  },
  {
    indicator: OUTCOME_INDICATORS.wrongCategory,
    points: OUTCOME_POINTS.wrongCategory,
    subtitle: 'The right line, with another category',
  },
  {
    indicator: OUTCOME_INDICATORS.missed,
    points: OUTCOME_POINTS.missed,
    subtitle: 'No flag on any line of the issue',
  },
  {
    indicator: FALSE_FLAG_INDICATOR,
    points: -FALSE_FLAG_PENALTY,
    subtitle: 'A flag on a line that is fine',
  },
];

const PASS_RULES = [
  `Find every issue, and score at least ${PASS_PERCENTAGE}%: 2/2, 3/4, 5/6 or 6/8.`,
  'When a pull request has no issue, approve it. Any flag fails it.',
];

const CATEGORY_QUESTIONS: [Category, string][] = [
  ['security', 'Can someone read, change or run what they shouldn’t?'],
  ['bug', 'Can ordinary use, or a failed request, give a wrong result?'],
  ['performance', 'Is the result right, but the work needless?'],
  ['design', 'Does the fix move a responsibility, or merge two copies?'],
  ['readability', 'Is the fix only to rename, flatten or delete?'],
];

export function ScoringScreen(): ReactNode {
  return (
    <StackScreen title="Scoring">
      <ScreenScrollView>
        <Text variant="display" role="heading">
          How scoring works
        </Text>
        <Text color="textMuted">
          Only your best flag on each issue counts, and a score never drops below 0. The timer is
          there for you alone.
        </Text>
        <RowGroup>
          {POINT_RULES.map((rule) => (
            <CardSection key={rule.indicator.label}>
              <PointsRow title={rule.indicator.label} {...rule} />
            </CardSection>
          ))}
        </RowGroup>
        <FeaturedCard label="To pass">
          {PASS_RULES.map((rule) => (
            <IconText key={rule} label={rule} icon="check" tint="success" />
          ))}
        </FeaturedCard>
        <Section title="Which category? Take the first yes">
          <RowGroup>
            {CATEGORY_QUESTIONS.map(([category, question]) => {
              const { label, icon, tint } = CATEGORY_INDICATORS[category];
              return (
                <CardSection key={category}>
                  <RowContent
                    title={label}
                    subtitle={question}
                    leading={<IconTile icon={icon} tint={tint} />}
                  />
                </CardSection>
              );
            })}
          </RowGroup>
        </Section>
        <Section title="Your chart">
          <Text>
            It uses your last attempt at each problem. An attempt that scores 0 credits no hits, so
            flagging everything doesn’t raise it.
          </Text>
        </Section>
      </ScreenScrollView>
    </StackScreen>
  );
}
