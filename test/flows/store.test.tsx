import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '@/data/purchases/billing';
import type { DevOptions } from '@/dev/dev-options';
import { SLOW_RESPONSE_MS } from '@/dev/fake-billing';

import {
  advanceTime,
  dismissSheet,
  getButton,
  openTab,
  pressButton,
  queryButton,
} from '../interactions';
import { renderApp, restartApp } from '../render-app';
import { BUY_ADVANCED_PACK, openStore } from '../store-steps';

/** The prices load first; `mode` applies to the purchase. */
async function buyInMode(mode: DevOptions['billing']) {
  const app = await renderApp();
  await openStore();
  app.billing.setMode(mode);
  await pressButton(BUY_ADVANCED_PACK);
  return app;
}

it('shows the prices once they have loaded', async () => {
  const { billing } = await renderApp();
  billing.setMode('slow');
  await openStore();
  expect(getButton('Loading the price, Advanced pack')).toBeDisabled();

  await advanceTime(SLOW_RESPONSE_MS);

  expect(getButton('Buy · $4.99, Advanced pack')).toBeEnabled();
});

it('replaces Buy with Owned after a purchase', async () => {
  await buyInMode('succeed');

  expect(screen.getByText('Owned')).toBeOnTheScreen();
  expect(queryButton(BUY_ADVANCED_PACK)).toBeNull();
});

it('disables both Buy buttons while a purchase waits', async () => {
  await buyInMode('slow');

  expect(getButton('Waiting for the store, Advanced pack')).toBeDisabled();
  expect(getButton('Buy · $1.99, Remove ads')).toBeDisabled();
});

it('completes a purchase after the sheet has closed', async () => {
  await buyInMode('slow');

  await dismissSheet();
  await advanceTime(SLOW_RESPONSE_MS);

  await openTab('Home');
  expect(getButton('Laravel Advanced')).toHaveAccessibleName('Laravel Advanced, 0 of 10 passed');
});

it('shows an error toast when the store refuses', async () => {
  await buyInMode('refuse');

  expect(screen.getByRole('alert')).toHaveAccessibleName(
    'The store declined the request. Nothing has changed.',
  );
});

it('shows the offline message when the connection drops before Buy', async () => {
  await buyInMode('offline');

  expect(screen.getByRole('alert')).toHaveAccessibleName(/^Purchases need a connection/);
});

it('offers a restore instead of a second purchase after a reinstall', async () => {
  const { billing } = await buyInMode('succeed');
  await restartApp({ billing });
  await openStore();

  await pressButton('Already bought · Restore');

  expect(screen.getByRole('alert')).toHaveAccessibleName('Restored: Advanced pack.');
});

it.each([
  ['the Store sheet', openStore],
  ['Settings', () => openTab('Settings')],
])('says in %s when there is nothing to restore', async (_, openScreen) => {
  await renderApp();
  await openScreen();

  await pressButton('Restore purchases');

  expect(screen.getByRole('alert')).toHaveAccessibleName(
    'The store has no earlier purchases to restore.',
  );
});

it('explains that the release has no store', async () => {
  await renderApp({ dependencies: { createBilling: () => unavailableBilling } });

  await openStore();

  expect(screen.getByRole('alert')).toHaveAccessibleName(/^The store isn’t available/);
  expect(getButton('Not available, Advanced pack')).toBeDisabled();
});

it('offers a restore instead of a second purchase when the first could not be stored', async () => {
  const { database } = await renderApp();
  await openStore();
  database.failingSql = /INTO entitlement/;

  await pressButton(BUY_ADVANCED_PACK);

  expect(getButton('Already bought · Restore, Advanced pack')).toBeEnabled();
});

it('says when the prices fail to load', async () => {
  const getProducts = () => Promise.reject(new Error('timeout'));
  await renderApp({
    dependencies: { createBilling: () => ({ ...unavailableBilling, getProducts }) },
  });

  await openStore();

  expect(screen.getByRole('alert')).toHaveAccessibleName(/^Couldn’t load the prices/);
});
