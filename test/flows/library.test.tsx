import { fireEvent, screen } from '@testing-library/react-native';

import {
  getButton,
  openTab,
  pressButton,
  queryButton,
  selectOption,
  waitForIdle,
} from '../interactions';
import { renderApp } from '../render-app';
import { failReview, getListedTitles, queryReviewTitle } from '../review-steps';

async function openSection(name: string) {
  await openTab('Library');
  await selectOption(name);
}

async function searchTerms(query: string) {
  await openSection('Glossary');
  fireEvent.changeText(screen.getByLabelText('Search terms'), query);
  await waitForIdle();
}

async function pressInExplanation(buttonName: string) {
  await pressButton('Laravel Beginner');
  await pressButton('Add customer search by email');
  await failReview('laravel-01');
  await pressButton('Explanation');
  await pressButton(buttonName);
  await pressButton('Back');
  await pressButton('Home');
}

it('shows the progress of a topic in its guide', async () => {
  await renderApp({ passedIds: ['laravel-02'] });
  await openSection('Topics');

  await pressButton('N+1 queries');

  expect(screen.getByText('Problems · 1 of 5 passed')).toBeOnTheScreen();
});

it('continues a topic at its first new problem', async () => {
  await renderApp({ passedIds: ['laravel-02'] });
  await openSection('Topics');
  await pressButton('N+1 queries');

  await pressButton('Continue this topic');

  expect(queryReviewTitle('laravel-07')).toBeOnTheScreen();
});

it('restarts a finished topic at its first problem', async () => {
  await renderApp({ passedIds: ['react-04', 'react-10', 'react-13', 'react-16'] });
  await openSection('Topics');
  await pressButton('Async requests');

  await pressButton('Practice again');

  expect(queryReviewTitle('react-04')).toBeOnTheScreen();
});

it('narrows the glossary to the search', async () => {
  await renderApp();

  await searchTerms('sql inj');

  expect(getButton('SQL injection')).toBeOnTheScreen();
  expect(queryButton('Accessor')).toBeNull();
});

it('says when no term matches', async () => {
  await renderApp();

  await searchTerms('zebra (');

  expect(screen.getByText('No term matches')).toBeOnTheScreen();
});

it('lists a problem that was bookmarked in its explanation', async () => {
  await renderApp();

  await pressInExplanation('Bookmark');

  await openSection('Bookmarks');
  expect(getListedTitles()).toEqual(['Add customer search by email']);
});

it('shows the empty state after the last bookmark is removed', async () => {
  await renderApp({ missedIds: ['laravel-01'], bookmarkedIds: ['laravel-01'] });

  await pressInExplanation('Remove bookmark');

  await openSection('Bookmarks');
  expect(screen.getByText('No bookmarks yet')).toBeOnTheScreen();
});
