import { screen } from '@testing-library/react-native';

import { bundledContent } from '@/data/bundled-content';

import { getButton, openTab, pressButton } from '../interactions';
import { content } from '../real-content';
import { renderApp } from '../render-app';
import { getListedTitles } from '../review-steps';

describe('with attempts', () => {
  beforeEach(async () => {
    await renderApp({
      passedIds: ['laravel-01', 'laravel-02', 'laravel-04'],
      missedIds: ['laravel-07', 'laravel-12'],
    });
    await openTab('Stats');
  });

  it('gives the chart a text equivalent', () => {
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Accuracy by category: Bug not attempted, Performance 50%, Security 100%, Readability not attempted, Design not attempted',
    );
  });

  it('counts the clean pull requests that were approved', () => {
    expect(screen.getByLabelText('Clean PRs approved: 1 of 2')).toBeOnTheScreen();
  });

  it('shows the share of flags that were real', () => {
    expect(screen.getByLabelText('Flags that were real: 67%')).toBeOnTheScreen();
  });

  it('counts solved problems by framework and level', () => {
    expect(getButton('Laravel Beginner, 3 of 12 passed')).toBeOnTheScreen();
    expect(getButton('React Beginner, 0 of 12 passed')).toBeOnTheScreen();
  });

  it('opens the attempted problems of a missed tag', async () => {
    await pressButton('N+1, 1 miss');

    expect(getListedTitles()).toEqual([
      'Show the author on the article list',
      'Return lesson totals from the course API',
    ]);
  });
});

describe('when an attempted problem is removed from the content', () => {
  const problems = content.problems.filter(({ id }) => id !== 'laravel-02');
  const options = {
    missedIds: ['laravel-02'],
    dependencies: { rawContent: { ...bundledContent, problems } },
  };

  it('leaves it out of the totals', async () => {
    await renderApp(options);

    expect(screen.getByText('0 of 63')).toBeOnTheScreen();
  });

  it('leaves it out of the weak spots', async () => {
    await renderApp(options);

    expect(getButton('Weak spots only')).toBeDisabled();
  });

  it('leaves it out of the statistics', async () => {
    await renderApp(options);

    await openTab('Stats');

    expect(screen.getByText('Solve a problem to see your chart.')).toBeOnTheScreen();
  });

  it('keeps its stored attempt', async () => {
    const { database } = await renderApp(options);

    expect(await database.countRows('attempt')).toBe(1);
  });
});
