import { screen } from '@testing-library/react-native';

import { removeBackticks } from '@/domain/format';

import { getButton, pressButton, selectOption } from '../interactions';
import { getProblem } from '../real-content';
import { renderApp } from '../render-app';
import {
  failReview,
  openProblem,
  passReview,
  pressProblem,
  queryReviewTitle,
  submitReview,
} from '../review-steps';

function getProse(prose: string) {
  return screen.getByText(removeBackticks(prose));
}

describe.each([
  ['Result', async () => {}],
  ['Explanation', () => pressButton('Explanation')],
])('%s', (_, openScreen) => {
  const cleanProblem = getProblem('laravel-07');

  it('explains each safe line of an approved clean problem', async () => {
    await renderApp();
    await openProblem('laravel-07');

    await passReview('laravel-07');
    await openScreen();

    expect(cleanProblem.safeLines.map(({ reason }) => getProse(reason))).toHaveLength(3);
  });

  it('gives the reason for a false flag on a safe line', async () => {
    const { lineId, reason } = cleanProblem.safeLines[0]!;
    await renderApp();
    await openProblem('laravel-07');

    await submitReview([{ lineId, category: 'performance' }]);
    await openScreen();

    expect(screen.getByText('You flagged it as Performance')).toBeOnTheScreen();
    expect(getProse(reason)).toBeOnTheScreen();
  });

  it('says what would have shipped after approving a flawed problem', async () => {
    await renderApp();
    await pressButton('Start review');

    await failReview('laravel-01');
    await openScreen();

    expect(screen.getByText('What would have shipped')).toBeOnTheScreen();
    expect(getProse(getProblem('laravel-01').verdictSummary)).toBeOnTheScreen();
  });
});

describe('after a passed review', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Start review');
    await passReview('laravel-01');
  });

  it('shows the fix as a diff', async () => {
    await pressButton('Explanation');

    expect(screen.getByLabelText(/^Added line \d+: .*whereLike/)).toBeOnTheScreen();
  });

  it('opens the definition of a term', async () => {
    await pressButton('Explanation');
    await pressButton('Bound parameter');

    expect(screen.getByRole('heading', { name: 'Bound parameter' })).toBeOnTheScreen();
  });

  it('starts Try again without flags', async () => {
    await pressButton('Try again');

    expect(getButton('Submit flags')).toBeDisabled();
  });

  it('returns to the guide after leaving a review that was started from it', async () => {
    await pressButton('Guide: SQL injection');
    await pressButton('Continue this topic');
    await pressButton('Close');
    await pressButton('Leave');

    expect(screen.getByRole('heading', { name: 'SQL injection' })).toBeOnTheScreen();
  });

  it('removes the finished screens from the stack on Next problem', async () => {
    await pressButton('Explanation');
    await pressButton('Next problem');
    await pressButton('Close');
    await pressButton('Leave');

    expect(screen.getByRole('heading', { name: 'Second Look' })).toBeOnTheScreen();
  });
});

describe('Next problem', () => {
  it('stays within the topic filter', async () => {
    await renderApp();
    await pressButton('Laravel Beginner');
    await selectOption('N+1 queries');
    await pressProblem('laravel-02');
    await failReview('laravel-02');

    await pressButton('Next problem');

    expect(queryReviewTitle('laravel-07')).toBeOnTheScreen();
  });

  it('shows a finished state at the end of a level', async () => {
    await renderApp();
    await openProblem('laravel-12');
    await passReview('laravel-12');

    await pressButton('Next problem');

    expect(screen.getByText('End of this list')).toBeOnTheScreen();
  });

  it('follows the weak spots across frameworks, oldest miss first', async () => {
    await renderApp({ missedIds: ['react-01', 'laravel-05'] });
    await pressButton('Weak spots only');
    await pressProblem('react-01');
    await passReview('react-01');

    await pressButton('Next problem');

    expect(queryReviewTitle('laravel-05')).toBeOnTheScreen();
  });

  it.each([
    ['No weak spots left', passReview],
    ['End of your weak spots', failReview],
  ])('ends a run of weak spots with "%s"', async (expectedTitle, finishReview) => {
    await renderApp({ missedIds: ['laravel-05'] });
    await pressButton('Weak spots only');
    await pressProblem('laravel-05');
    await finishReview('laravel-05');

    await pressButton('Next problem');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
