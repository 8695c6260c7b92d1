import { screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';

import { bundledContent } from '@/data/bundled-content';
import * as statistics from '@/domain/statistics';

import { openTab, pressButton, pressElement } from '../interactions';
import { chooseComment } from '../quiz-steps';
import { renderApp } from '../render-app';
import { getDiffRow, passReview } from '../review-steps';
import { createSeededDatabase } from '../seed';
import { createEmptyDatabase, type TestDatabase } from '../test-database';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), loadAsync: jest.fn() }));

describe('a submission that fails halfway', () => {
  let database: TestDatabase;

  beforeEach(async () => {
    ({ database } = await renderApp());
    await pressButton('Start review');
    database.failingSql = /INTO problem_status/;
    await passReview('laravel-01');
  });

  it('stores no part of the attempt', async () => {
    expect(await database.countRows('attempt')).toBe(0);
    expect(await database.countRows('issue_outcome')).toBe(0);
  });

  it('says so', () => {
    expect(screen.getByRole('alert')).toHaveAccessibleName(/^Couldn’t save your review/);
  });

  it('can be retried with the same flags', async () => {
    database.failingSql = null;

    await pressButton('Submit flags');

    expect(screen.getByLabelText('Passed, 2 of 2')).toBeOnTheScreen();
  });
});

describe('an error that stops the app', () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
  });

  it('names the cause of an unreadable database', async () => {
    await renderApp({ database: await createEmptyDatabase(new Uint8Array(4096).fill(7)) });

    expect(screen.getByText('Your progress didn’t open')).toBeOnTheScreen();
    expect(screen.getByText(/file is not a database/)).toBeOnTheScreen();
  });

  it('asks for an update and keeps a newer database', async () => {
    const database = await createSeededDatabase({ passedIds: ['laravel-01'] });
    await database.execAsync('PRAGMA user_version = 99');

    await renderApp({ database });

    expect(screen.getByText('Second Look needs an update')).toBeOnTheScreen();
    expect(await database.countRows('attempt')).toBe(1);
  });

  it('opens the stored progress when a retry succeeds', async () => {
    const database = await createSeededDatabase({ passedIds: ['laravel-01'] });
    database.failingSql = /user_version/;
    await renderApp({ database });
    database.failingSql = null;

    await pressButton('Try again');

    expect(screen.getByText('1 of 64')).toBeOnTheScreen();
  });

  it('recovers from a render error', async () => {
    await renderApp();
    const failingFunction = jest.spyOn(statistics, 'getMostMissedTags').mockImplementation(() => {
      throw new Error('Render failed');
    });
    await openTab('Stats');
    failingFunction.mockRestore();
    expect(screen.getByText('We missed a bug')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByText('Up next')).toBeOnTheScreen();
  });
});

it('starts with the system font when the fonts fail to load', async () => {
  jest.mocked(loadAsync).mockRejectedValueOnce(new Error('Font file is missing'));
  jest.spyOn(console, 'warn').mockImplementation();

  await renderApp();

  expect(screen.getByText('Up next')).toBeOnTheScreen();
});

it('reports a preference that could not be saved', async () => {
  const { database } = await renderApp();
  await openTab('Settings');
  database.failingSql = /UPDATE settings/;

  await pressButton('Larger diff text');

  expect(screen.getByRole('alert')).toHaveAccessibleName(/^Couldn’t save that/);
});

it('reports a bookmark that could not be saved', async () => {
  const { database } = await renderApp();
  await pressButton('Start review');
  await pressButton('Approve');
  await pressButton('Explanation');
  database.failingSql = /SET bookmarked/;

  await pressButton('Bookmark');

  expect(screen.getByRole('alert')).toHaveAccessibleName(/^Couldn’t save the bookmark/);
});

it('reports a quiz answer that could not be saved', async () => {
  const { database } = await renderApp();
  await pressButton('Wording quiz');
  database.failingSql = /INTO wording_attempt/;

  await chooseComment('good');

  expect(screen.getByRole('alert')).toHaveAccessibleName(/^Couldn’t save that answer/);
});

describe('while a submission is being saved', () => {
  beforeEach(async () => {
    const { database } = await renderApp();
    await pressButton('Start review');
    jest.spyOn(database, 'runAsync').mockReturnValue(new Promise(() => {}));
    await pressButton('Approve');
  });

  it('does not offer to discard the attempt', async () => {
    await pressButton('Close');

    expect(screen.queryByText('Leave this review?')).toBeNull();
  });

  it('opens no category sheet', async () => {
    await pressElement(getDiffRow('L7'));

    expect(screen.queryByText(/What’s wrong on line/)).toBeNull();
  });
});

describe('when every problem is corrupt', () => {
  beforeEach(async () => {
    const rawContent = { ...bundledContent, problems: [null, { id: 'laravel-01' }] };
    await renderApp({ missedIds: ['laravel-01'], dependencies: { rawContent } });
  });

  it('explains it on Home', () => {
    expect(screen.getByText('These problems didn’t load')).toBeOnTheScreen();
  });

  it('still opens a topic guide', async () => {
    await openTab('Library');
    await pressButton('XSS');

    expect(screen.getByText('How to spot it')).toBeOnTheScreen();
  });

  it('shows empty statistics', async () => {
    await openTab('Stats');

    expect(screen.getByText('Solve a problem to see your chart.')).toBeOnTheScreen();
  });
});
