import { arrayShuffle } from 'array-shuffle';

import type { WordingItem } from './content-schema';
import type { WordingItemHistory } from './progress';
import type { Tone } from './taxonomy';

const ROUND_SIZE = 5;

export function isCorrectTone(tone: Tone): boolean {
  return tone === 'good';
}

/**
 * Picks unseen items in random order, then those last answered wrongly, then the least recently
 * answered. Each item's options are shuffled.
 */
export function createWordingRound(
  items: WordingItem[],
  histories: WordingItemHistory[],
): WordingItem[] {
  const seenItemIds = new Set(histories.map((history) => history.itemId));
  const unseenItems = items.filter((item) => !seenItemIds.has(item.id));
  const seenItems = [
    ...histories.filter((history) => !history.isLastAttemptCorrect),
    ...histories.filter((history) => history.isLastAttemptCorrect),
  ].flatMap(({ itemId }) => items.find((item) => item.id === itemId) ?? []);

  return [...arrayShuffle(unseenItems), ...seenItems]
    .slice(0, ROUND_SIZE)
    .map((item) => ({ ...item, options: arrayShuffle(item.options) }));
}
