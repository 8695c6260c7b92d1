import { screen } from '@testing-library/react-native';

import { dismissSheet, getButton, openTab, pressButton } from '../interactions';
import { renderApp, restartApp } from '../render-app';
import { openProblem, pressProblem, queryReviewTitle } from '../review-steps';
import { BUY_ADVANCED_PACK, openStore, queryBanner, queryStoreSheet } from '../store-steps';
import { createEmptyDatabase } from '../test-database';

it('check 8: an advanced problem opens the Store sheet and not the review', async () => {
  await renderApp();

  await openProblem('laravel-23');

  expect(queryStoreSheet()).toBeOnTheScreen();
  await dismissSheet();
  expect(screen.getByRole('heading', { name: 'Advanced' })).toBeOnTheScreen();
});

it('check 9: buying offline shows the offline message and keeps the lock', async () => {
  const { billing } = await renderApp();
  billing.setMode('offline');
  await openProblem('laravel-23');

  await pressButton(BUY_ADVANCED_PACK);

  expect(
    screen.getByText('Purchases need a connection; practice stays available.'),
  ).toBeOnTheScreen();
  await dismissSheet();
  expect(getButton('Add document search to workspaces')).toHaveAccessibleName(/, locked$/);
});

it('check 10: a purchase unlocks advanced problems, and so does a restore after a reinstall', async () => {
  const { billing } = await renderApp();
  await openProblem('laravel-23');
  await pressButton(BUY_ADVANCED_PACK);
  await dismissSheet();
  await pressProblem('laravel-23');
  expect(queryReviewTitle('laravel-23')).toBeOnTheScreen();

  await restartApp({ billing, database: await createEmptyDatabase() });
  await pressButton('Start reviewing');
  expect(getButton('Laravel Advanced')).toHaveAccessibleName(/, locked$/);
  await openTab('Settings');
  await pressButton('Restore purchases');
  await openTab('Home');
  await openProblem('laravel-23');
  expect(queryReviewTitle('laravel-23')).toBeOnTheScreen();
});

it('check 11: buying ad removal removes the Home banner', async () => {
  await renderApp();
  expect(queryBanner()).not.toBeNull();

  await openStore();
  await pressButton('Buy · $1.99, Remove ads');
  await dismissSheet();
  await openTab('Home');

  expect(queryBanner()).toBeNull();
});
