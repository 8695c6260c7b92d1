import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, doublePressButton, getButton, openTab, pressButton } from '../interactions';
import { getCommentText } from '../quiz-steps';
import { renderApp } from '../render-app';
import { queryReviewTitle } from '../review-steps';
import { BUY_ADVANCED_PACK, openStore } from '../store-steps';

it('opens one review', async () => {
  await renderApp();

  await doublePressButton('Start review');

  expect(screen.getAllByText('Review', { includeHiddenElements: true })).toHaveLength(1);
});

it('goes back one screen', async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton('About');
  await pressButton('Octicons');

  await doublePressButton('Back');

  expect(screen.getByRole('heading', { name: 'About' })).toBeOnTheScreen();
});

it('records one attempt', async () => {
  const { database } = await renderApp();
  await pressButton('Start review');

  await doublePressButton('Approve');

  expect(await database.countRows('attempt')).toBe(1);
});

it('ignores a second tap that lands on the next screen', async () => {
  await renderApp();
  fireEvent.press(getButton('Start review'));
  await advanceTime(150);

  await pressButton('Approve');

  expect(queryReviewTitle('laravel-01')).toBeOnTheScreen();
});

it('records one quiz answer', async () => {
  const { database } = await renderApp();
  await pressButton('Wording quiz');

  await doublePressButton(getCommentText('good'));

  expect(await database.countRows('wording_attempt')).toBe(1);
});

it('buys once', async () => {
  const { billing } = await renderApp();
  await openStore();

  await doublePressButton(BUY_ADVANCED_PACK);

  expect(billing.purchases).toHaveLength(1);
});
