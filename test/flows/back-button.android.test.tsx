import { screen } from '@testing-library/react-native';

import { pressAndroidBack, pressButton, pressElement } from '../interactions';
import { renderApp } from '../render-app';
import { getDiffRow, queryReviewTitle } from '../review-steps';

beforeEach(async () => {
  await renderApp();
  await pressButton('Start review');
});

it('asks before leaving a review', async () => {
  await pressAndroidBack();

  expect(screen.getByText('Leave this review?')).toBeOnTheScreen();
});

it('closes an open sheet and stays in the review', async () => {
  await pressElement(getDiffRow('L4'));

  await pressAndroidBack();

  expect(queryReviewTitle('laravel-01')).toBeOnTheScreen();
  expect(screen.queryByText('Leave this review?')).toBeNull();
});

it('does not return to a submitted review', async () => {
  await pressButton('Approve');

  await pressAndroidBack();

  expect(screen.getByText('Up next')).toBeOnTheScreen();
});
