import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SpacedRow } from '@/components/layout/spaced-row';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Prose } from '@/components/ui/prose';
import { Text } from '@/components/ui/text';
import type { Indicator } from '@/constants/indicators';
import { SPACING } from '@/constants/layout';
import type { WordingOption } from '@/domain/content-schema';
import { TONES, type Tone } from '@/domain/taxonomy';
import { isCorrectTone } from '@/domain/wording-round';
import { useAnnouncement } from '@/hooks/use-announcement';

const TONE_INDICATORS: Record<Tone, Indicator> = {
  harsh: { label: 'Harsh', icon: 'flame', tint: 'danger' },
  vague: { label: 'Vague', icon: 'question', tint: 'warning' },
  good: { label: 'Good', icon: 'check', tint: 'success' },
};

interface RevealedOptionsProps {
  options: WordingOption[];
  chosenTone: Tone;
}

export function RevealedOptions({ options, chosenTone }: RevealedOptionsProps): ReactNode {
  const isCorrect = isCorrectTone(chosenTone);
  const verdict = isCorrect ? 'right' : 'wrong';
  useAnnouncement(`Your pick is ${verdict}. That comment is ${chosenTone}.`);

  // The pick and the good comment come first, so that both are visible without scrolling.
  const toneOrder = [chosenTone, 'good', ...TONES];
  const sortedOptions = [...options].sort(
    (first, second) => toneOrder.indexOf(first.tone) - toneOrder.indexOf(second.tone),
  );

  return sortedOptions.map(({ tone, text, note }) => {
    const isChosen = tone === chosenTone;
    const tint = isCorrectTone(tone) ? 'success' : 'danger';
    const isHighlighted = isChosen || isCorrectTone(tone);
    return (
      <Card key={tone} accessible borderTint={isHighlighted ? tint : undefined} style={styles.card}>
        <SpacedRow>
          <Badge {...TONE_INDICATORS[tone]} />
          {isChosen && (
            <Text variant="label" color={tint}>
              Your pick · {verdict}
            </Text>
          )}
        </SpacedRow>
        <Prose>{text}</Prose>
        <Prose variant="caption" color="textMuted">
          {note}
        </Prose>
      </Card>
    );
  });
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: SPACING.gap },
});
