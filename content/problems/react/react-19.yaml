level: intermediate
frameworkArea: Hooks
topic: effect-dependencies
title: Add filters to the order table
description: >-
  Box office staff can now filter ticket orders by show and sales channel, and see which ones can be
  refunded. Unless canceled, `loadOrders` calls back with `isLoading: false` and the latest 50
  matches, or with no orders and an error for the table to show. The API authorizes every request.
verdictSummary: >-
  The table stays in its loading state and never shows an order. The refund rule also gains a second
  copy that can drift from the first.
files:
  - path: src/orders/hooks.ts
    contextLineCount: 1
    diff: |
      @@
       import { useEffect, useState } from 'react';
       import { loadOrders } from './api';
       import type { OrderResult } from './types';

       const INITIAL_RESULT: OrderResult = {
         isLoading: true,
         orders: [],
       };

      +export function useOrderRows(
      +  showId: string,
      +  channel: string,
      +) {
      +  const [result, setResult] =
      +    useState(INITIAL_RESULT);
      +  const filters = { showId, channel };
      +
      +  useEffect(() => {
      +    setResult({ isLoading: true, orders: [] });
      +    const request = loadOrders(filters, setResult);
      +    return () => request.cancel();
      +  }, [filters]);
      +
      +  const rows = result.orders.map((order) => ({
      +    ...order,
      +    isRefundable:
      +      order.paid && !order.used && !order.refunded,
      +  }));
      +
      +  const { isLoading, error } = result;
      +  return { rows, isLoading, error };
      +}
  - path: src/orders/refunds.ts
    diff: |
      @@
       import { postRefund } from './api';
       import type { Order } from './types';

      =export const canRefund = (order: Order) =>
      =  order.paid && !order.used && !order.refunded;

       export function refundOrder(order: Order) {
         return postRefund(order.id);
       }
issues:
  - id: filters-object-dependency
    category: bug
    tag: Effect dependencies
    lineSelectors:
      - '}, [filters]);'
      - 'const filters ='
      - 'useEffect(() => {'
      - 'isLoading: true'
      - 'loadOrders(filters'
    title: The effect loops and the table never loads
    explanation: >-
      Each render builds a new `filters` object, which React treats as a changed dependency even when
      its contents are the same. The effect then stores a new state object, which causes another
      render and another run. A request that needs 200 ms is canceled by the cleanup long before it
      can finish. That makes this a bug and not only wasted requests: no order ever appears.
    detectionHint: An object or array that is built during render and listed as a dependency.
    reviewComment: >-
      `filters` is new on every render and the effect sets state, so this loops and cancels every
      request. Let's build the object inside the effect and depend on `showId` and `channel`.
    glossaryIds: [referential-equality, dependency-array, effect-cleanup]
    fix:
      - path: src/orders/hooks.ts
        diff: |
          @@
          -  const filters = { showId, channel };

             useEffect(() => {
          +    const filters = { showId, channel };
          @@
          -  }, [filters]);
          +  }, [showId, channel]);
  - id: refund-rule-duplicated
    category: design
    tag: Duplicated logic
    lineSelectors:
      - '!order.refunded,'
      - 'isRefundable:'
      - 'result.orders.map('
      - 'const canRefund'
      - '!order.refunded;'
    title: The refund rule now exists in two files
    explanation: >-
      The hook repeats the three conditions of `canRefund()`. They agree today, but if someone adds a
      24-hour cutoff to `canRefund()`, the table will still call a late order refundable while the
      rest of the app refuses it.
    detectionHint: A business rule written inline when an exported function already decides it.
    reviewComment: >-
      This is the same rule as `canRefund()`, so the next policy change could miss one copy. Could
      the hook call that function instead?
    glossaryIds: [single-source-of-truth]
    fix:
      - path: src/orders/hooks.ts
        diff: |
          @@
           import { loadOrders } from './api';
          +import { canRefund } from './refunds';
          @@
          -    isRefundable:
          -      order.paid && !order.used && !order.refunded,
          +    isRefundable: canRefund(order),
safeLines:
  - lineSelector: '...order,'
    reason: Spreading creates a new row object, so the order held in state is not changed.
  - lineSelector: 'return { rows,'
    reason: '`rows` is rebuilt on each render, which is cheap for 50 orders and needs no `useMemo`.'
