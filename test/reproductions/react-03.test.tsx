import { render, screen } from '@testing-library/react';
import type { FC } from 'react';

import { loadModule, type Revision } from './load-module';
import { EmptyStub } from './stub-components';
import { dispatchImageErrors, hasPayloadExecuted, HTML_PAYLOAD } from './xss-payload';

type Exports = { CommentCard: FC<{ comment: { body: string } }> };

function renderComment(revision: Revision, body: string) {
  const { CommentCard } = loadModule<Exports>('react-03', revision, 'src/comments/CommentCard', {
    'src/ui/TimeAgo': { TimeAgo: EmptyStub },
  });
  render(<CommentCard comment={{ body }} />);
  dispatchImageErrors();
}

describe('head', () => {
  it('executes an event handler in the comment body', () => {
    renderComment('head', HTML_PAYLOAD);

    expect(hasPayloadExecuted()).toBe(true);
  });
});

describe('fixed', () => {
  it('does not execute an event handler in the comment body', () => {
    renderComment('fixed', HTML_PAYLOAD);

    expect(hasPayloadExecuted()).toBe(false);
  });

  it('keeps bold and italic tags', () => {
    renderComment('fixed', '<b>Very</b> <i>tasty</i>');

    expect(screen.getByRole('paragraph').innerHTML).toBe('<b>Very</b> <i>tasty</i>');
  });
});
