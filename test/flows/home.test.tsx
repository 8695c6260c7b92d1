import { screen } from '@testing-library/react-native';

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

describe('when every problem is passed', () => {
  beforeEach(async () => {
    await renderApp({
      passedIds: content.problems.map(({ id }) => id),
      ownedProductIds: ['advanced_pack'],
    });
  });

  it('shows a finished state', () => {
    expect(screen.getByText('Every Laravel problem passed')).toBeOnTheScreen();
  });

  it('leads to Stats', async () => {
    await pressButton('See your stats');

    expect(screen.getByRole('heading', { name: 'Stats' })).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  it('leaves Home usable when the request fails', async () => {
    await renderApp({
      dependencies: { adSlot: { loadBanner: () => Promise.reject(new Error('timeout')) } },
    });

    expect(screen.getByText('Up next')).toBeOnTheScreen();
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
