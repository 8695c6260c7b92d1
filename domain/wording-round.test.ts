import { buildWordingHistory } from '@/test/builders';
import { content } from '@/test/real-content';

import { createWordingRound } from './wording-round';

function buildItems(...itemIds: string[]) {
  return itemIds.map((id) => ({ ...content.wordingItems[0]!, id }));
}

it('has five different items', () => {
  const itemIds = createWordingRound(content.wordingItems, []).map((item) => item.id);

  expect(new Set(itemIds).size).toBe(5);
});

it('orders unseen items, then wrong ones, then the least recently answered', () => {
  const histories = [
    buildWordingHistory({ itemId: 'older' }),
    buildWordingHistory({ itemId: 'wrong', isLastAttemptCorrect: false }),
    buildWordingHistory({ itemId: 'newer' }),
  ];

  const round = createWordingRound(buildItems('newer', 'older', 'wrong', 'unseen'), histories);

  expect(round.map((item) => item.id)).toEqual(['unseen', 'wrong', 'older', 'newer']);
});

it('puts the good comment at every index over many rounds', () => {
  const goodIndexes = Array.from({ length: 200 }, () =>
    createWordingRound(buildItems('item'), [])[0]!.options.findIndex(({ tone }) => tone === 'good'),
  );

  expect(new Set(goodIndexes)).toEqual(new Set([0, 1, 2]));
});
