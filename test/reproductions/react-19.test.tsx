import { act, renderHook } from '@testing-library/react';

import { loadModule, type Revision } from './load-module';

type Exports = { useOrderRows: (showId: string, channel: string) => unknown };
type OrderRequest = { isCanceled: boolean; onResult: (result: object) => void };

/** `loadOrders` throws after this many requests, because `act` never returns from an effect loop. */
const MAX_REQUEST_COUNT = 20;

function loadOrderHook(revision: Revision) {
  const requests: OrderRequest[] = [];

  function loadOrders(_filters: object, onResult: OrderRequest['onResult']) {
    if (requests.length === MAX_REQUEST_COUNT) {
      throw new Error(`loadOrders exceeded ${MAX_REQUEST_COUNT} requests`);
    }
    const request = { isCanceled: false, onResult };
    requests.push(request);
    return { cancel: () => (request.isCanceled = true) };
  }

  const { useOrderRows } = loadModule<Exports>('react-19', revision, 'src/orders/hooks', {
    'src/orders/api': { loadOrders },
  });
  return { requests, renderOrderRows: () => renderHook(() => useOrderRows('hamlet', 'online')) };
}

describe('head', () => {
  it('cancels and repeats its request in a loop while the filters are unchanged', () => {
    const { requests, renderOrderRows } = loadOrderHook('head');

    expect(renderOrderRows).toThrow('loadOrders exceeded 20 requests');
    expect(requests.filter(({ isCanceled }) => isCanceled)).toHaveLength(20);
  });
});

describe('fixed', () => {
  it('loads the orders with one request while the filters are unchanged', () => {
    const { requests, renderOrderRows } = loadOrderHook('fixed');
    const { result } = renderOrderRows();

    act(() => requests[0]!.onResult({ isLoading: false, orders: [{ id: 'order-1' }] }));

    expect(requests).toMatchObject([{ isCanceled: false }]);
    expect(result.current).toMatchObject({ isLoading: false, rows: [{ id: 'order-1' }] });
  });
});
