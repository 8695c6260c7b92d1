import { screen } from '@testing-library/react-native';

import { FakeAdSlot } from '@/dev/fake-ad-slot';

import { pressButton, selectOption } from '../interactions';
import { content } from '../real-content';
import { renderApp, restartApp } from '../render-app';
import { queryReviewTitle } from '../review-steps';
import { queryBanner } from '../store-steps';

it('offers the first new problem of the selected framework', async () => {
  await renderApp({ passedIds: ['react-01'] });
  await selectOption('React');

  await pressButton('Start review');

  expect(queryReviewTitle('react-02')).toBeOnTheScreen();
});

it('remembers the selected framework after a restart', async () => {
  const { database } = await renderApp();
  await selectOption('React');

  await restartApp({ database });

  expect(screen.getByRole('radio', { name: 'React' })).toBeChecked();
});

it('shows a finished state when every problem is passed', async () => {
  await renderApp({
    passedIds: content.problems.map(({ id }) => id),
    ownedProductIds: ['advanced_pack'],
  });

  expect(screen.getByText('Every Laravel problem passed')).toBeOnTheScreen();
});

describe('the banner', () => {
  it('collapses with no fill', async () => {
    await renderApp({ dependencies: { adSlot: new FakeAdSlot('noFill') } });

    expect(queryBanner()).toBeNull();
  });

  it('collapses when the request fails', async () => {
    await renderApp({
      dependencies: { adSlot: { loadBanner: () => Promise.reject(new Error('timeout')) } },
    });

    expect(screen.getByText('Up next')).toBeOnTheScreen();
    expect(queryBanner()).toBeNull();
  });

  it('is not mounted while a review is open', async () => {
    await renderApp();

    await pressButton('Start review');

    expect(queryBanner()).toBeNull();
  });

  it('is never requested when ad removal is owned', async () => {
    const loadBanner = jest.fn();

    await renderApp({ ownedProductIds: ['remove_ads'], dependencies: { adSlot: { loadBanner } } });

    expect(loadBanner).not.toHaveBeenCalled();
  });
});
