import { render, screen } from '@testing-library/react';
import type { FC } from 'react';

import { loadModule } from './load-module';
import { EmptyStub } from './stub-components';
import { dispatchImageErrors, hasPayloadExecuted, HTML_PAYLOAD } from './xss-payload';

type Product = { sellerName: string; descriptionHtml: string };
type Exports = { ProductDetails: FC<{ product: Product }> };

const { ProductDetails } = loadModule<Exports>('react-09', 'head', 'src/products/ProductDetails', {
  'src/cart/BuyButton': { BuyButton: EmptyStub },
  'src/ui/Price': { Price: EmptyStub },
});

/** Returns the HTML that reaches the DOM for `descriptionHtml`. */
function renderDescription(descriptionHtml: string) {
  const { container } = render(<ProductDetails product={{ sellerName: 'Ana', descriptionHtml }} />);
  return container.querySelector('section > div')?.innerHTML;
}

it('keeps the four formatting tags in the description', () => {
  expect(renderDescription('<p><b>Mug</b></p><ul><li>Blue</li></ul>')).toBe(
    '<p><b>Mug</b></p><ul><li>Blue</li></ul>',
  );
});

it('removes a script element from the description', () => {
  expect(renderDescription('<p>Mug</p><script>alert(1)</script>')).toBe('<p>Mug</p>');
});

it('removes an event handler from an allowed tag in the description', () => {
  expect(renderDescription('<p onclick="alert(1)">Mug</p>')).toBe('<p>Mug</p>');
});

it('does not execute an event handler on an image in the description', () => {
  renderDescription(HTML_PAYLOAD);

  dispatchImageErrors();

  expect(hasPayloadExecuted()).toBe(false);
});

it('escapes HTML in sellerName', () => {
  render(<ProductDetails product={{ sellerName: '<b>Ana</b>', descriptionHtml: 'Mug' }} />);

  expect(screen.getByRole('paragraph').innerHTML).toBe('Sold by &lt;b&gt;Ana&lt;/b&gt;');
});

it('calls DOMPurify.sanitize once per render', () => {
  const sanitize = jest.spyOn(jest.requireActual<{ sanitize(): string }>('dompurify'), 'sanitize');
  const product = { sellerName: 'Ana', descriptionHtml: 'Mug' };

  const { rerender } = render(<ProductDetails product={product} />);
  rerender(<ProductDetails product={product} />);

  expect(sanitize).toHaveBeenCalledTimes(2);
});
