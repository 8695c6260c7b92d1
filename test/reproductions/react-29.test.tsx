import { render, screen } from '@testing-library/react';
import type { FC } from 'react';

import { loadModule, type Revision } from './load-module';
import { EmptyStub } from './stub-components';
import { dispatchImageErrors, hasPayloadExecuted, HTML_PAYLOAD } from './xss-payload';

type Exports = { RefundSummary: FC<{ item: { name: string }; quantity: number }> };

function renderSummary(revision: Revision, productName: string) {
  const { RefundSummary } = loadModule<Exports>('react-29', revision, 'src/returns/RefundSummary', {
    'src/returns/refunds': { estimateRefund: () => 2000 },
    'src/ui': { Price: EmptyStub },
  });
  render(<RefundSummary item={{ name: productName }} quantity={1} />);
  dispatchImageErrors();
}

describe('head', () => {
  it('executes an event handler in the product name', () => {
    renderSummary('head', `Mug ${HTML_PAYLOAD}`);

    expect(hasPayloadExecuted()).toBe(true);
  });
});

describe('fixed', () => {
  it('does not execute an event handler in the product name', () => {
    renderSummary('fixed', `Mug ${HTML_PAYLOAD}`);

    expect(hasPayloadExecuted()).toBe(false);
  });

  it('shows the product name as text', () => {
    renderSummary('fixed', 'Mug <large>');

    expect(screen.getByRole('heading').textContent).toBe('Mug <large>');
  });
});
