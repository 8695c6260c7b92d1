level: advanced
frameworkArea: Forms
topic: form-actions
title: Let customers request a return
description: >-
  Customers can now return a marketplace item. They choose a quantity and a reason, and see an
  estimated refund under the name from the seller's listing. The route opens only for an item with
  units left to return. The API checks ownership, requires and validates each field, and works out
  the real refund. `createReturn` opens the confirmation page on success, and failures go to the
  route's error boundary. `SubmitButton` is disabled while the form is pending.
verdictSummary: >-
  Every return is rejected because its reason is never sent. A seller can run code in customers'
  browsers, and the refund estimate ignores changes to the quantity.
files:
  - path: src/returns/RefundSummary.tsx
    diff: |
      @@
      +import { useMemo } from 'react';
      +import { Price } from '../ui';
      +import { estimateRefund } from './refunds';
      +import type { RefundProps } from './types';
      +
      +export function RefundSummary(props: RefundProps) {
      +  const { item, quantity } = props;
      +  const totalCents = useMemo(
      +    () => estimateRefund(item, quantity),
      +    [item],
      +  );
      +
      +  return (
      +    <section>
      +      <h3
      +        ref={(node) => {
      +          if (node) node.innerHTML = item.name;
      +        }}
      +      />
      +      Refund: <Price cents={totalCents} />
      +    </section>
      +  );
      +}
  - path: src/returns/ReturnForm.tsx
    contextLineCount: 1
    diff: |
      @@
       import { useState } from 'react';
       import { useReturnableItem } from '../orders/useReturnableItem';
       import { NumberInput, Panel, SubmitButton } from '../ui';
       import { submitReturn } from './actions';
       import { ReasonOptions } from './ReasonOptions';
       import { RefundSummary } from './RefundSummary';

       export function ReturnForm() {
         const item = useReturnableItem();
      +  const [quantity, setQuantity] = useState(1);
      +  const submitForm = (data: FormData) =>
      +    submitReturn(item.id, data);
         return (
           <Panel title="Return this item">
      +      <form action={submitForm}>
      +        <NumberInput
      +          label="Quantity"
      +          name="quantity"
      +          range={[1, item.returnableCount]}
      +          value={quantity}
      +          onValueChange={setQuantity}
      +        />
      +        <label htmlFor="reason">Reason</label>
      +        <select id="reason" required>
      +          <ReasonOptions />
      +        </select>
      +        <RefundSummary
      +          item={item}
      +          quantity={quantity}
      +        />
      +        <SubmitButton label="Send request" />
      +      </form>
             <a href="/help/returns">Return policy</a>
           </Panel>
         );
       }
  - path: src/returns/actions.ts
    diff: |
      @@
      +import { createReturn } from './returnFlow';
      +
      +export async function submitReturn(
      +  itemId: string,
      +  data: FormData,
      +) {
      +  await createReturn({
      +    itemId,
      +    quantity: Number(data.get('quantity')),
      +    reason: String(data.get('reason') ?? ''),
      +  });
      +}
issues:
  - id: reason-without-name
    category: bug
    tag: Form submission
    lineSelectors: ['<select id="reason"', "data.get('reason')"]
    title: The chosen reason is never submitted
    explanation: >-
      `FormData` collects fields by their `name`, and this `select` has only an `id`, which links it
      to its label. A customer picks "Damaged" and passes the `required` check, but
      `data.get('reason')` returns `null`. The API receives an empty reason, so it rejects every
      return.
    detectionHint: A key read from `FormData` that no field has as its `name`.
    reviewComment: >-
      The `select` has no `name`, so the Action reads `null` for the reason and the request fails.
      Adding `name="reason"` puts it in the form data.
    glossaryIds: [form-data, form-action]
    fix:
      - path: src/returns/ReturnForm.tsx
        diff: |
          @@
          -        <select id="reason" required>
          +        <select id="reason" name="reason" required>
  - id: product-name-in-inner-html
    category: security
    tag: XSS
    lineSelectors: ['node.innerHTML', 'ref={(node)', '<h3']
    title: A seller's product name runs as HTML
    explanation: >-
      The ref gives this code the real DOM element, and writing to its `innerHTML` goes around
      React's escaping. A seller can name a product `Mug <img src=x onerror="...">`. That code then
      runs in the account of each customer who opens the return form for it.
    detectionHint: >-
      `innerHTML` set through a ref. It has the same risk as `dangerouslySetInnerHTML`, without the
      warning in its name.
    reviewComment: >-
      Sellers write `item.name`, and `innerHTML` lets them run code in a customer's session. Please
      render it as a JSX child, which React escapes, and drop the ref.
    glossaryIds: [xss, escaping, ref]
    fix:
      - path: src/returns/RefundSummary.tsx
        diff: |
          @@
          -      <h3
          -        ref={(node) => {
          -          if (node) node.innerHTML = item.name;
          -        }}
          -      />
          +      <h3>{item.name}</h3>
  - id: refund-ignores-quantity
    category: bug
    tag: Stale state
    lineSelectors:
      - '[item],'
      - 'estimateRefund(item, quantity)'
      - 'const totalCents = useMemo'
      - 'cents={totalCents}'
    title: The refund stays at the amount for one item
    explanation: >-
      `useMemo` returns its saved result until a value in the dependency array changes. The
      calculation reads `quantity`, but only `item` is listed. A customer who goes from one $20 mug
      to three still sees a refund of $20 instead of $60.
    detectionHint: A prop or state value that a `useMemo` callback reads and its dependency array omits.
    reviewComment: >-
      The estimate keeps its first value when the quantity changes, because `quantity` is not a
      dependency. Can you add it to the array?
    glossaryIds: [memoization, dependency-array]
    fix:
      - path: src/returns/RefundSummary.tsx
        diff: |
          @@
          -    [item],
          +    [item, quantity],
safeLines:
  - lineSelector: '<form action={submitForm}>'
    reason: React stops the page from reloading when `action` is a function, so no `preventDefault()` is needed.
  - lineSelector: "Number(data.get('quantity'))"
    reason: The quantity field has a matching `name`, and the API validates the number that it receives.
glossaryIds: [form-action]
