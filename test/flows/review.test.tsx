import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { AppState } from 'react-native';

import { advanceTime, getButton, pressButton, pressElement } from '../interactions';
import { renderApp, restartApp } from '../render-app';
import { addFlag, getDiffRow, openProblem, passReview, queryReviewTitle } from '../review-steps';

async function startFlaggedReview() {
  const app = await renderApp();
  await pressButton('Start review');
  await addFlag({ lineId: 'L7', category: 'bug' });
  return app;
}

describe('a new review', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Start review');
  });

  it('enables Approve and disables Submit', () => {
    expect(getButton('Approve')).toBeEnabled();
    expect(getButton('Submit flags')).toBeDisabled();
  });

  it('does not reveal the topic', () => {
    expect(screen.queryByText(/SQL injection/)).toBeNull();
  });

  it('quotes the tapped line in the category sheet', async () => {
    await pressElement(getDiffRow('L4'));

    expect(screen.getByText('$query = Customer::latest();')).toBeOnTheScreen();
  });

  it('counts the elapsed time', async () => {
    await advanceTime(65_000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('Time spent 1:05');
  });

  it('pauses the timer in the background', async () => {
    AppState.currentState = 'background';
    await advanceTime(60_000);
    AppState.currentState = 'active';
    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('Time spent 0:02');
  });
});

describe('a review with a flag', () => {
  beforeEach(async () => {
    await startFlaggedReview();
  });

  it('enables Submit and disables Approve', () => {
    expect(getButton('Approve')).toBeDisabled();
    expect(getButton('Submit flags, 1')).toBeEnabled();
  });

  it('has given haptic feedback', () => {
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('replaces the flag when another category is chosen', async () => {
    await addFlag({ lineId: 'L7', category: 'security' });

    expect(getDiffRow('L7')).toHaveAccessibleName(/, flagged security: /);
    expect(getButton('Submit flags, 1')).toBeOnTheScreen();
  });

  it('removes the flag', async () => {
    await pressElement(getDiffRow('L7'));
    await pressButton('Remove flag');

    expect(getDiffRow('L7')).not.toHaveAccessibleName(/flagged/);
  });

  it('keeps the flag when leaving is cancelled', async () => {
    await pressButton('Close');
    await pressButton('Keep reviewing');

    expect(getDiffRow('L7')).toHaveAccessibleName(/flagged bug/);
  });
});

describe('a review with 30 flags', () => {
  beforeEach(async () => {
    await renderApp({ ownedProductIds: ['advanced_pack'] });
    await openProblem('laravel-23');
    for (let lineNumber = 1; lineNumber <= 30; lineNumber += 1) {
      await addFlag({ lineId: `L${lineNumber}`, category: 'bug' });
    }
  });

  it('shows a toast instead of the sheet for another line', async () => {
    await pressElement(getDiffRow('L31'));

    expect(screen.getByRole('alert')).toHaveAccessibleName(/^30 flags is the limit/);
    expect(screen.queryByText(/What’s wrong on line/)).toBeNull();
  });

  it('still removes a flag', async () => {
    await pressElement(getDiffRow('L30'));
    await pressButton('Remove flag');

    expect(getButton('Submit flags, 29')).toBeOnTheScreen();
  });

  it('still changes an existing flag', async () => {
    await addFlag({ lineId: 'L30', category: 'design' });

    expect(getDiffRow('L30')).toHaveAccessibleName(/flagged design/);
  });
});

it('discards the attempt when leaving is confirmed', async () => {
  const { database } = await startFlaggedReview();

  await pressButton('Close');
  await pressButton('Leave');

  expect(queryReviewTitle('laravel-01')).toBeNull();
  expect(await database.countRows('attempt')).toBe(0);
});

it('shows a passed problem after a restart', async () => {
  const { database } = await renderApp();
  await pressButton('Start review');
  await passReview('laravel-01');

  await restartApp({ database });

  expect(getButton('Laravel Beginner, 1 of 12 passed')).toBeOnTheScreen();
});
