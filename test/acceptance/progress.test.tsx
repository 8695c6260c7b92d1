import { screen } from '@testing-library/react-native';

import { getButton, openTab, pressButton } from '../interactions';
import { chooseComment } from '../quiz-steps';
import { renderApp } from '../render-app';
import {
  failReview,
  getListedTitles,
  openProblem,
  passReview,
  pressProblem,
} from '../review-steps';

it('check 5: a fresh install has empty Stats and a disabled weak spots button', async () => {
  await renderApp();
  expect(getButton('Weak spots only')).toBeDisabled();

  await openTab('Stats');

  expect(screen.getByText('Solve a problem to see your chart.')).toBeOnTheScreen();
});

it('check 6: weak spots lists exactly the failed problems', async () => {
  await renderApp();
  await openProblem('laravel-01');
  await failReview('laravel-01');
  await pressButton('Next problem');
  await failReview('laravel-02');
  await pressButton('Next problem');
  await passReview('laravel-03');
  await pressButton('Home');

  await pressButton('Weak spots only');
  expect(getListedTitles()).toEqual([
    'Add customer search by email',
    'Show the author on the article list',
  ]);

  await pressProblem('laravel-01');
  await passReview('laravel-01');
  await pressButton('Home');
  await pressButton('Weak spots only');
  expect(getListedTitles()).toEqual(['Show the author on the article list']);
});

it('check 12: the harsh comment is marked wrong, the tones are revealed and Stats shows the accuracy', async () => {
  await renderApp();
  await pressButton('Wording quiz');

  await chooseComment('harsh');

  expect(screen.getByText('Your pick · wrong')).toBeOnTheScreen();
  expect(screen.getAllByText(/^(Harsh|Vague|Good)$/)).toHaveLength(3);
  await pressButton('Close');
  await openTab('Stats');
  expect(screen.getByLabelText('Wording quiz accuracy: 0%')).toBeOnTheScreen();
});
