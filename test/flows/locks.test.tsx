import { openTab, pressButton, selectOption } from '../interactions';
import { content } from '../real-content';
import { renderApp } from '../render-app';
import { failReview, openProblem, pressProblem, queryReviewTitle } from '../review-steps';
import { createSeededDatabase } from '../seed';
import { queryStoreSheet } from '../store-steps';

it.each([
  ['a topic guide', 'Library', () => pressButton('Authorization')],
  ['bookmarks', 'Library', () => selectOption('Bookmarks')],
  ['weak spots', 'Home', () => pressButton('Weak spots only')],
  ['a most missed tag', 'Stats', () => pressButton('Dead code')],
])('opens the Store sheet for a locked problem in %s', async (_, tabName, openList) => {
  await renderApp({ missedIds: ['laravel-23'], bookmarkedIds: ['laravel-23'] });
  await openTab(tabName);
  await openList();

  await pressProblem('laravel-23');

  expect(queryStoreSheet()).toBeOnTheScreen();
});

it('opens the Store sheet from the button of a guide that has only locked problems', async () => {
  await renderApp();
  await openTab('Library');
  await pressButton('Authorization');

  await pressButton('Unlock the advanced problems');

  expect(queryStoreSheet()).toBeOnTheScreen();
});

it('offers the Store on Home once only locked problems are left', async () => {
  const freeProblems = content.problems.filter(({ level }) => level !== 'advanced');
  await renderApp({ passedIds: freeProblems.map(({ id }) => id) });

  await pressButton('See the advanced pack');

  expect(queryStoreSheet()).toBeOnTheScreen();
});

it('skips a locked problem on Next problem', async () => {
  await renderApp({ missedIds: ['laravel-01', 'laravel-23', 'laravel-05'] });
  await pressButton('Weak spots only');
  await pressProblem('laravel-01');
  await failReview('laravel-01');

  await pressButton('Next problem');

  expect(queryReviewTitle('laravel-05')).toBeOnTheScreen();
});

it('locks advanced problems at launch when the stored proof fails verification', async () => {
  const database = await createSeededDatabase({ ownedProductIds: ['advanced_pack'] });
  await database.execAsync("UPDATE settings SET device_key = 'another-device-key'");
  await renderApp({ database });

  await openProblem('laravel-23');

  expect(queryStoreSheet()).toBeOnTheScreen();
});
