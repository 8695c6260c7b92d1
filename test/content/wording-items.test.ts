import { CATEGORIES, FRAMEWORKS } from '@/domain/taxonomy';

import { content } from '../real-content';

const { wordingItems } = content;

describe.each(FRAMEWORKS)('%s', (framework) => {
  const items = wordingItems.filter((item) => item.framework === framework);

  it('has 15 items', () => {
    expect(items).toHaveLength(15);
  });

  it('covers every category', () => {
    expect(new Set(items.map((item) => item.category))).toEqual(new Set(CATEGORIES));
  });
});

it('makes the good comment the longest in at most 40 % of items', () => {
  const longestTones = wordingItems.map(
    ({ options }) =>
      options.toSorted((first, second) => second.text.length - first.text.length)[0]?.tone,
  );

  expect(
    longestTones.filter((tone) => tone === 'good').length / wordingItems.length,
  ).toBeLessThanOrEqual(0.4);
});

it('has no word pair that occurs in more than three good comments and in no other comment', () => {
  const tonesByWordPair = new Map<string, string[]>();
  for (const { text, tone } of wordingItems.flatMap((item) => item.options)) {
    for (const [, wordPair] of text.toLowerCase().matchAll(/\b(?=(\w+ \w+))/g)) {
      tonesByWordPair.set(wordPair!, [...(tonesByWordPair.get(wordPair!) ?? []), tone]);
    }
  }

  const revealingPairs = [...tonesByWordPair].filter(
    ([, tones]) => tones.length > 3 && tones.every((tone) => tone === 'good'),
  );

  expect(revealingPairs).toEqual([]);
});
