import { act, renderHook, waitFor } from '@testing-library/react';
import { createContext, useContext, type FC, type PropsWithChildren } from 'react';

import { loadModule, type Revision } from './load-module';

type Exports = { CartProvider: FC<PropsWithChildren> };
type QuoteRequest = { body: { items: [{ quantity: number }] } };

const CENTS_PER_UNIT = 500;
const ShippingContext = createContext({ status: 'idle' });

async function postJson(_url: string, { body }: QuoteRequest) {
  return { isOffered: true, priceCents: body.items[0].quantity * CENTS_PER_UNIT };
}

/** Returns the shipping state after the quantity of the cart's only item changes. */
async function changeQuantity(revision: Revision, firstQuantity: number, secondQuantity: number) {
  const useStoredCart = jest.fn().mockReturnValue({ items: [{ quantity: firstQuantity }] });
  const { CartProvider } = loadModule<Exports>('react-27', revision, 'src/cart/CartProvider', {
    'src/api/carriers': { CARRIERS: ['postal'] },
    'src/api/http': { postJson },
    'src/cart/context': { CartContext: createContext(null), ShippingContext },
    'src/cart/useStoredCart': { useStoredCart },
    'src/ui': {},
  });
  const { result, rerender } = renderHook(() => useContext(ShippingContext), {
    wrapper: CartProvider,
  });
  await waitFor(() => expect(result.current.status).toBe('done'));

  useStoredCart.mockReturnValue({ items: [{ quantity: secondQuantity }] });
  await act(async () => rerender());
  return result.current;
}

describe('head', () => {
  it('keeps the quote for 1 unit after the quantity changes to 10', async () => {
    expect(await changeQuantity('head', 1, 10)).toMatchObject({ quotes: [{ priceCents: 500 }] });
  });
});

describe('fixed', () => {
  it('has a quote for 10 units after the quantity changes to 10', async () => {
    expect(await changeQuantity('fixed', 1, 10)).toMatchObject({ quotes: [{ priceCents: 5000 }] });
  });
});
