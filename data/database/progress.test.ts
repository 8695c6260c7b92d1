import type { Category } from '@/domain/taxonomy';
import { buildFlags, buildProblem } from '@/test/builders';
import { createMigratedDatabase, type TestDatabase } from '@/test/test-database';

import { readProgress } from './progress-reader';
import { insertAttempt, insertWordingAttempt, updateBookmark } from './progress-writer';

let database: TestDatabase;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

afterEach(() => {
  jest.useRealTimers();
});

function recordAttempt(categoryByLineId: Record<string, Category>, id = 'problem') {
  const flags = buildFlags(categoryByLineId);
  return insertAttempt(database, { problem: buildProblem({ id }), flags, startedAt: new Date() });
}

async function readStatus(problemId = 'problem') {
  return (await readProgress(database)).statusByProblemId[problemId];
}

it('changes passed to missed after a failing attempt', async () => {
  await recordAttempt({ L1: 'bug' });
  await recordAttempt({});

  expect(await readStatus()).toMatchObject({ state: 'missed' });
});

it('changes missed to passed after a passing attempt', async () => {
  await recordAttempt({});
  await recordAttempt({ L1: 'bug' });

  expect(await readStatus()).toMatchObject({ state: 'passed' });
});

it('keeps a bookmark through a later attempt', async () => {
  await recordAttempt({});
  await updateBookmark(database, 'problem', true);
  await recordAttempt({ L1: 'bug' });

  expect(await readStatus()).toMatchObject({ bookmarked: true });
});

it('reads only the last attempt of a problem', async () => {
  await recordAttempt({ L1: 'bug' });
  await recordAttempt({ L1: 'design', L5: 'bug' });

  expect((await readProgress(database)).lastAttempts).toEqual([
    {
      problemId: 'problem',
      score: 0,
      flagCount: 2,
      falseFlagCount: 1,
      outcomeByIssueId: { issue: 'wrongCategory' },
    },
  ]);
});

it('does not count a wrong category as a miss', async () => {
  await recordAttempt({ L1: 'design' });

  expect((await readProgress(database)).issueMissCounts).toEqual([]);
});

it('counts misses over all attempts', async () => {
  await recordAttempt({});
  await recordAttempt({});
  await recordAttempt({ L1: 'bug' });

  expect((await readProgress(database)).issueMissCounts).toEqual([
    { problemId: 'problem', issueId: 'issue', missCount: 2, lastSequenceNumber: 2 },
  ]);
});

it('orders attempts by insertion when the clock moves backwards', async () => {
  jest.useFakeTimers({ now: new Date('2030-01-01') });
  await recordAttempt({}, 'recorded-first');
  jest.setSystemTime(new Date('2020-01-01'));
  await recordAttempt({}, 'added-second');

  expect((await readProgress(database)).lastAttempts).toMatchObject([
    { problemId: 'recorded-first' },
    { problemId: 'added-second' },
  ]);
});

it('stores an id that contains SQL as text', async () => {
  const problemId = "x'); DROP TABLE attempt; --";

  await recordAttempt({}, problemId);

  expect(await readStatus(problemId)).toMatchObject({ state: 'missed' });
});

it('summarizes the attempts at each wording item', async () => {
  await insertWordingAttempt(database, 'repeated', 'good');
  await insertWordingAttempt(database, 'single', 'good');
  await insertWordingAttempt(database, 'repeated', 'harsh');

  expect((await readProgress(database)).wordingHistories).toEqual([
    { itemId: 'single', attemptCount: 1, correctCount: 1, isLastAttemptCorrect: true },
    { itemId: 'repeated', attemptCount: 2, correctCount: 1, isLastAttemptCorrect: false },
  ]);
});
