import { render, screen } from '@testing-library/react';
import type { FC } from 'react';

import { loadModule, type Revision } from './load-module';
import { EmptyStub } from './stub-components';
import { dispatchImageErrors, hasPayloadExecuted, HTML_PAYLOAD } from './xss-payload';

type Exports = { WikiArticle: FC<{ page: { body: string } }> };

function renderWikiPage(revision: Revision, body: string) {
  const { WikiArticle } = loadModule<Exports>('react-15', revision, 'src/wiki/WikiArticle', {
    'src/ui/Stat': { Stat: EmptyStub },
    'src/ui/useDocumentTitle': { useDocumentTitle: jest.fn() },
    'src/wiki/useRevisions': { useRevisions: () => [] },
  });
  render(<WikiArticle page={{ body }} />);
  dispatchImageErrors();
}

describe('head', () => {
  it('executes an event handler in the Markdown source', () => {
    renderWikiPage('head', `**Welcome** ${HTML_PAYLOAD}`);

    expect(hasPayloadExecuted()).toBe(true);
  });
});

describe('fixed', () => {
  it('does not execute an event handler in the Markdown source', () => {
    renderWikiPage('fixed', `**Welcome** ${HTML_PAYLOAD}`);

    expect(hasPayloadExecuted()).toBe(false);
  });

  it('keeps Markdown formatting', () => {
    renderWikiPage('fixed', '**Welcome**');

    expect(screen.getByText('Welcome').outerHTML).toBe('<strong>Welcome</strong>');
  });
});
