import { screen } from '@testing-library/react-native';

import type { Tone } from '@/domain/taxonomy';

import { getButton, pressButton } from '../interactions';
import { chooseComment, getVisibleItem } from '../quiz-steps';
import { renderApp } from '../render-app';

const ROUND_TONES: Tone[] = ['good', 'harsh', 'good', 'vague', 'good'];

/** Returns the ids of the round's items. */
async function playRound() {
  const itemIds = [];
  for (const tone of ROUND_TONES) {
    itemIds.push(getVisibleItem().id);
    await chooseComment(tone);
    await pressButton('Next');
  }
  return itemIds;
}

beforeEach(async () => {
  await renderApp();
  await pressButton('Wording quiz');
});

it('disables Next until a comment is chosen', () => {
  expect(getButton('Next')).toBeDisabled();
});

it('marks the good comment right', async () => {
  await chooseComment('good');

  expect(screen.getByText('Your pick · right')).toBeOnTheScreen();
});

it('ends a round of five with a summary', async () => {
  await playRound();

  expect(screen.getByLabelText('Right, 3 of 5')).toBeOnTheScreen();
});

it('fills the next round with unseen items', async () => {
  const firstItemIds = await playRound();

  await pressButton('New round');

  expect(new Set([...firstItemIds, ...(await playRound())]).size).toBe(10);
});
