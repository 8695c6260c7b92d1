import { screen } from '@testing-library/react-native';

import type { Flag } from '@/domain/flags';

import { getButton, openTab, pressButton } from '../interactions';
import { renderApp } from '../render-app';
import { openProblem, submitReview } from '../review-steps';

const CORRECT_FLAGS: Flag[] = [{ lineId: 'L7', category: 'security' }];
const WRONG_CATEGORY_FLAGS: Flag[] = [{ lineId: 'L7', category: 'bug' }];
const INDISCRIMINATE_FLAGS: Flag[] = [
  ...CORRECT_FLAGS,
  { lineId: 'L4', category: 'bug' },
  { lineId: 'L6', category: 'bug' },
  { lineId: 'L11', category: 'bug' },
];

it('check 1: a correct flag scores 2/2 and marks the problem passed', async () => {
  await renderApp();
  await openProblem('laravel-01');

  await submitReview(CORRECT_FLAGS);

  expect(screen.getByLabelText('Passed, 2 of 2')).toBeOnTheScreen();
  await pressButton('Home');
  await pressButton('Laravel Beginner');
  expect(getButton('Add customer search by email')).toHaveAccessibleName(/, passed$/);
});

it('check 2: a wrong category scores 1/2 and does not pass', async () => {
  await renderApp();
  await openProblem('laravel-01');

  await submitReview(WRONG_CATEGORY_FLAGS);

  expect(screen.getByLabelText('Not yet, 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Wrong category · Security, not Bug')).toBeOnTheScreen();
});

it('check 3: three false flags take a correct flag down to 0/2', async () => {
  await renderApp();
  await openProblem('laravel-01');

  await submitReview(INDISCRIMINATE_FLAGS);

  expect(screen.getByLabelText('Not yet, 0 of 2')).toBeOnTheScreen();
  expect(screen.getAllByText('You flagged it as Bug')).toHaveLength(3);
});

it('check 4: a problem with no issues passes on approval and fails on a flag', async () => {
  await renderApp();
  await openProblem('laravel-07');

  expect(getButton('Approve')).toBeEnabled();
  await pressButton('Approve');
  expect(screen.getByLabelText('Passed, 1 of 1')).toBeOnTheScreen();

  await pressButton('Try again');
  await submitReview([{ lineId: 'L3', category: 'performance' }]);
  expect(screen.getByLabelText('Not yet, 0 of 1')).toBeOnTheScreen();
});

it('check 7: the security axis reflects only the latest attempt', async () => {
  await renderApp();
  const securityValues = [];

  for (const flags of [CORRECT_FLAGS, WRONG_CATEGORY_FLAGS, INDISCRIMINATE_FLAGS]) {
    await openTab('Home');
    await openProblem('laravel-01');
    await submitReview(flags);
    await pressButton('Home');
    await openTab('Stats');
    const chart = screen.getByRole('img', { name: /^Accuracy by category/ });
    securityValues.push(/Security (\d+%)/.exec(chart.props['aria-label'])?.[1]);
  }

  expect(securityValues).toEqual(['100%', '0%', '0%']);
});
