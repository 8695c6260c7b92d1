import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DiffFrame } from '@/components/code/diff-frame';
import { DiffView } from '@/components/code/diff-view';
import { CloseButton } from '@/components/layout/close-button';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { StackScreen } from '@/components/layout/stack-screen';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Prose } from '@/components/ui/prose';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import type { WordingItem } from '@/domain/content-schema';
import type { ProblemState } from '@/domain/progress';
import type { Tone } from '@/domain/taxonomy';
import { isCorrectTone } from '@/domain/wording-round';

import { CommentOption } from './comment-option';
import { RevealedOptions } from './revealed-options';
import type { Round } from '../hooks/use-wording-quiz-screen';

function getAnswerState(chosenTone: Tone | undefined): ProblemState {
  if (!chosenTone) return 'new';
  return isCorrectTone(chosenTone) ? 'passed' : 'missed';
}

interface QuizQuestionProps {
  round: Round;
  item: WordingItem;
  onChoose: (item: WordingItem, tone: Tone) => void;
  onNext: () => void;
}

export function QuizQuestion({ round, item, onChoose, onNext }: QuizQuestionProps): ReactNode {
  const { items, itemIndex, chosenTones } = round;
  const chosenTone = chosenTones[itemIndex];

  return (
    <StackScreen
      title="Wording quiz"
      headerLeft={<CloseButton />}
      headerRight={
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.position}
        >
          {itemIndex + 1} of {items.length}
        </Text>
      }
      footer={<Button label="Next" disabled={!chosenTone} onPress={onNext} />}
    >
      <ScreenScrollView>
        <ProgressBar states={items.map((_, index) => getAnswerState(chosenTones[index]))} />
        <Text variant="title" role="heading">
          Which comment can the author act on at once?
        </Text>
        <DiffFrame>
          <DiffView lines={item.snippetLines} />
        </DiffFrame>
        <Prose color="textMuted">{item.issueText}</Prose>
        {chosenTone ? (
          <RevealedOptions options={item.options} chosenTone={chosenTone} />
        ) : (
          item.options.map(({ tone, text }) => (
            <CommentOption key={tone} text={text} onPress={() => onChoose(item, tone)} />
          ))
        )}
      </ScreenScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  position: { marginRight: SPACING.gap },
});
