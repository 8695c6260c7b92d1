import type { ReactNode } from 'react';

import { QuizQuestion } from '../components/quiz-question';
import { RoundSummary } from '../components/round-summary';
import { useWordingQuizScreen } from '../hooks/use-wording-quiz-screen';

export function WordingQuizScreen(): ReactNode {
  const { round, chooseTone, showNextItem, startRound } = useWordingQuizScreen();
  const item = round.items[round.itemIndex];
  if (!item) return <RoundSummary round={round} onRestart={startRound} />;

  // The key resets the scroll position for each item.
  return (
    <QuizQuestion
      key={item.id}
      round={round}
      item={item}
      onChoose={chooseTone}
      onNext={showNextItem}
    />
  );
}
