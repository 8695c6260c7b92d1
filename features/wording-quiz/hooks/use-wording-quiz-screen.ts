import { selectionAsync } from 'expo-haptics';
import { useRef, useState } from 'react';

import { createErrorIndicator } from '@/constants/indicators';
import type { WordingItem } from '@/domain/content-schema';
import type { Tone } from '@/domain/taxonomy';
import { createWordingRound } from '@/domain/wording-round';
import { useContent } from '@/providers/content-context';
import { useProgress, useProgressActions } from '@/providers/progress-provider';
import { useShowToast } from '@/providers/toast-provider';

const SAVE_ERROR = createErrorIndicator('Couldn’t save that answer, so it won’t count in Stats.');

export interface Round {
  items: WordingItem[];
  /** Equals `items.length` once the round is over. */
  itemIndex: number;
  /** One for each answered item. */
  chosenTones: Tone[];
}

interface WordingQuizScreenState {
  round: Round;
  chooseTone: (item: WordingItem, tone: Tone) => void;
  showNextItem: () => void;
  startRound: () => void;
}

export function useWordingQuizScreen(): WordingQuizScreenState {
  const { wordingItems } = useContent();
  const { wordingHistories } = useProgress();
  const { recordWordingAttempt } = useProgressActions();
  const showToast = useShowToast();

  function createRound(): Round {
    const items = createWordingRound(wordingItems, wordingHistories);
    return { items, itemIndex: 0, chosenTones: [] };
  }

  const [round, setRound] = useState(createRound);
  const answeredItemRef = useRef<WordingItem | null>(null);

  function chooseTone(item: WordingItem, tone: Tone): void {
    if (answeredItemRef.current === item) return;
    answeredItemRef.current = item;
    void selectionAsync();
    setRound({ ...round, chosenTones: [...round.chosenTones, tone] });
    recordWordingAttempt(item.id, tone).catch(() => showToast(SAVE_ERROR));
  }

  return {
    round,
    chooseTone,
    showNextItem: () => setRound({ ...round, itemIndex: round.chosenTones.length }),
    startRound: () => setRound(createRound()),
  };
}
