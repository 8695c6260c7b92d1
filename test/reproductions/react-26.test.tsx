import { render, screen } from '@testing-library/react';
import type { FC } from 'react';

import { loadModule, type Revision } from './load-module';
import { EmptyStub } from './stub-components';
import { dispatchImageErrors, hasPayloadExecuted, HTML_PAYLOAD } from './xss-payload';

type Exports = { ArticleView: FC<{ article: { html: string }; query: string }> };

function renderArticle(revision: Revision, query: string) {
  const { ArticleView } = loadModule<Exports>('react-26', revision, 'src/help/ArticleView', {
    'src/search': { markMatches: (html: string) => ({ html, count: 0 }) },
    'src/ui': { Badge: EmptyStub, Feedback: EmptyStub, Input: EmptyStub },
  });
  render(<ArticleView article={{ html: '<p>Reset your password.</p>' }} query={query} />);
  dispatchImageErrors();
}

describe('head', () => {
  it('executes an event handler in the query', () => {
    renderArticle('head', HTML_PAYLOAD);

    expect(hasPayloadExecuted()).toBe(true);
  });
});

describe('fixed', () => {
  it('does not execute an event handler in the query', () => {
    renderArticle('fixed', HTML_PAYLOAD);

    expect(hasPayloadExecuted()).toBe(false);
  });

  it('shows the query as text in the heading', () => {
    renderArticle('fixed', '<b>billing</b>');

    expect(screen.getByRole('heading', { level: 2 }).textContent).toBe('<b>billing</b>');
  });
});
