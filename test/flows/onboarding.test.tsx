import { screen } from '@testing-library/react-native';

import { pressButton, pressElement } from '../interactions';
import { renderApp, restartApp } from '../render-app';
import { getDiffRow } from '../review-steps';
import { createEmptyDatabase, type TestDatabase } from '../test-database';

let database: TestDatabase;

beforeEach(async () => {
  database = await createEmptyDatabase();
  await renderApp({ database });
});

it('confirms the unescaped line', async () => {
  await pressButton(/\{!! \$post->body !!\}/);

  expect(screen.getByText(/^That’s it/)).toBeOnTheScreen();
});

it('records no attempt for the practice line', async () => {
  await pressElement(getDiffRow('L3'));

  expect(await database.countRows('attempt')).toBe(0);
});

it('invites another try after a safe line', async () => {
  await pressElement(getDiffRow('L2'));

  expect(screen.getByText('That line is fine. Try another.')).toBeOnTheScreen();
});

it('opens Home with one tap', async () => {
  await pressButton('Start reviewing');

  expect(screen.getByText('Up next')).toBeOnTheScreen();
});

it('does not return after a restart', async () => {
  await pressButton('Start reviewing');

  await restartApp({ database });

  expect(screen.getByText('Up next')).toBeOnTheScreen();
});
