import type { ReactNode } from 'react';

import { CloseButton } from '@/components/layout/close-button';
import { Columns } from '@/components/layout/columns';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { StackScreen } from '@/components/layout/stack-screen';
import { Button } from '@/components/ui/button';
import { CardSection } from '@/components/ui/card-section';
import { IconText } from '@/components/ui/icon-text';
import { Prose } from '@/components/ui/prose';
import { RowGroup } from '@/components/ui/row-group';
import { ScoreSummary } from '@/components/ui/score-summary';
import { Section } from '@/components/ui/section';
import type { Indicator } from '@/constants/indicators';
import type { Tone } from '@/domain/taxonomy';
import { isCorrectTone } from '@/domain/wording-round';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

import type { Round } from '../hooks/use-wording-quiz-screen';

const CHOICE_INDICATORS: Record<Tone, Indicator> = {
  good: { label: 'You picked this one', icon: 'check-circle-fill', tint: 'success' },
  harsh: { label: 'You picked the harsh one', icon: 'x-circle-fill', tint: 'danger' },
  vague: { label: 'You picked the vague one', icon: 'x-circle-fill', tint: 'danger' },
};

interface RoundSummaryProps {
  round: Round;
  onRestart: () => void;
}

export function RoundSummary({
  round: { items, chosenTones },
  onRestart,
}: RoundSummaryProps): ReactNode {
  const { goBack } = useStackNavigation();
  const correctCount = chosenTones.filter(isCorrectTone).length;
  const isPerfect = correctCount === items.length;
  const goodOptions = items.flatMap((item) =>
    item.options.filter(({ tone }) => isCorrectTone(tone)),
  );

  return (
    <StackScreen
      title="Wording quiz"
      headerLeft={<CloseButton />}
      footer={
        <Columns minColumnWidth={110}>
          <Button label="Done" variant="secondary" onPress={goBack} />
          <Button label="New round" onPress={onRestart} />
        </Columns>
      }
    >
      <ScreenScrollView>
        <ScoreSummary
          score={correctCount}
          maxScore={items.length}
          label="Right"
          tint={isPerfect ? 'success' : 'warning'}
          title={isPerfect ? 'A perfect round' : 'Round complete'}
          message="A good comment names the problem, its effect and the change."
        />
        <Section title="The comments that work">
          <RowGroup>
            {goodOptions.map(({ text }, index) => {
              const chosenTone = chosenTones[index];
              return (
                <CardSection key={text}>
                  <Prose>{text}</Prose>
                  {chosenTone && <IconText {...CHOICE_INDICATORS[chosenTone]} isEmphasized />}
                </CardSection>
              );
            })}
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </StackScreen>
  );
}
