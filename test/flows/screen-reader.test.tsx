import { AccessibilityInfo } from 'react-native';

import { openTab, pressButton, pressElement, queryButton } from '../interactions';
import { renderApp } from '../render-app';
import { addFlag, getDiffRow, passReview } from '../review-steps';

const { announceForAccessibility } = AccessibilityInfo;

describe('in a review', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Start review');
  });

  it('reads the kind, number and flag of a row before its code', async () => {
    await addFlag({ lineId: 'L4', category: 'security' });

    expect(getDiffRow('L4')).toHaveAccessibleName(
      'Added line 12, flagged security: $query = Customer::latest();',
    );
  });

  it('hides the screen behind an open sheet', async () => {
    await pressElement(getDiffRow('L4'));

    expect(queryButton('Approve')).toBeNull();
  });

  it('announces a new flag', async () => {
    await addFlag({ lineId: 'L4', category: 'bug' });

    expect(announceForAccessibility).toHaveBeenCalledWith('Line 12 flagged bug');
  });

  it('announces the result', async () => {
    await passReview('laravel-01');

    expect(announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Passed, 2 of 2\./),
    );
  });
});

it('announces a toast', async () => {
  await renderApp();
  await openTab('Settings');

  await pressButton('Restore purchases');

  expect(announceForAccessibility).toHaveBeenCalledWith(
    'The store has no earlier purchases to restore.',
  );
});
