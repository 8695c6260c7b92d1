import { screen } from '@testing-library/react-native';

import { insertWordingAttempt } from '@/data/database/progress-writer';

import { getButton, openTab, pressButton, selectOption } from '../interactions';
import { renderApp, restartApp } from '../render-app';
import type { TestDatabase } from '../test-database';

let database: TestDatabase;

beforeEach(async () => {
  ({ database } = await renderApp({
    passedIds: ['laravel-02'],
    bookmarkedIds: ['laravel-02'],
    ownedProductIds: ['advanced_pack'],
  }));
  await openTab('Settings');
});

async function resetProgress() {
  await pressButton('Reset progress');
  await pressButton('Reset');
}

describe('diff text size', () => {
  it.each([
    ['Smaller diff text', 2, 12],
    ['Larger diff text', 6, 20],
  ])(
    'disables "%s" after %i steps, with the preview at %i',
    async (buttonName, stepCount, expectedSize) => {
      for (let step = 0; step < stepCount; step += 1) await pressButton(buttonName);

      expect(getButton(buttonName)).toBeDisabled();
      expect(screen.getByText('$posts = Post::all();')).toHaveStyle({ fontSize: expectedSize });
    },
  );

  it('applies to a review after a restart', async () => {
    await pressButton('Larger diff text');

    await restartApp({ database });
    await pressButton('Start review');

    expect(screen.getByText('$query = Customer::latest();')).toHaveStyle({ fontSize: 15 });
  });
});

it('switches to the dark theme', async () => {
  await selectOption('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#F0ECDF' });
});

it('explains the pass marks', async () => {
  await pressButton('How scoring works');

  expect(screen.getByText('2/2, 3/4, 5/6 or 6/8', { exact: false })).toBeOnTheScreen();
});

it('shows the font license from About', async () => {
  await pressButton('About');
  await pressButton(/SIL Open Font License/);

  expect(screen.getByText(/The Inconsolata Project Authors/)).toBeOnTheScreen();
});

describe('reset', () => {
  it.each(['attempt', 'issue_outcome', 'problem_status', 'wording_attempt'])(
    'erases the %s table',
    async (tableName) => {
      await insertWordingAttempt(database, 'react-wording-01', 'good');

      await resetProgress();

      expect(await database.countRows(tableName)).toBe(0);
    },
  );

  it('keeps purchases, the device key and preferences', async () => {
    await selectOption('Dark');

    await resetProgress();

    expect(
      await database.getAllAsync(
        'SELECT product_id, device_key, appearance FROM entitlement, settings',
      ),
    ).toEqual([{ product_id: 'advanced_pack', device_key: 'test-device-key', appearance: 'dark' }]);
  });

  it('updates the tabs that are already mounted', async () => {
    await openTab('Stats');
    await openTab('Settings');

    await resetProgress();

    await openTab('Stats');
    expect(screen.getByText('Solve a problem to see your chart.')).toBeOnTheScreen();
    await openTab('Home');
    expect(screen.getByText('0 of 64')).toBeOnTheScreen();
  });

  it('erases nothing when cancelled', async () => {
    await pressButton('Reset progress');
    await pressButton('Keep progress');

    expect(await database.countRows('attempt')).toBe(1);
  });

  it('erases nothing when it fails halfway', async () => {
    await database.execAsync(
      "CREATE TRIGGER failure BEFORE DELETE ON attempt BEGIN SELECT RAISE(ABORT, 'disk error'); END",
    );

    await resetProgress();

    expect(screen.getByRole('alert')).toHaveAccessibleName(
      'Couldn’t reset. Your progress is unchanged.',
    );
    expect(await database.countRows('problem_status')).toBe(1);
  });
});
