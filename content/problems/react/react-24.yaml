level: advanced
frameworkArea: Forms
topic: form-actions
title: Add a contact form to the support page
description: >-
  Signed-in customers can now write to us about an order without leaving the support page. A notice
  under the fields thanks them, or tells them that the order number needs correcting. `queueTicket`
  takes about two seconds and never throws, because our outbox handles blank messages, size limits
  and retries. Agents check whose order it is before they reply.
verdictSummary: >-
  Send stays enabled, so a double click files two tickets, and a typo in the order number erases the
  whole message. The order number format is also defined twice.
files:
  - path: src/support/sendMessage.ts
    diff: |
      @@
      +import { queueTicket } from './outbox';
      +
      +type FormState = { notice: string };
      +
      +export async function sendMessage(
      +  _previousState: FormState,
      +  data: FormData,
      +): Promise<FormState> {
      +  const orderNumber = String(data.get('order'));
      +  const message = String(data.get('message'));
      +
      +  if (!/^[A-Z]{2}-\d{8}$/.test(orderNumber)) {
      +    return { notice: 'Invalid order number.' };
      +  }
      +
      +  await queueTicket({ orderNumber, message });
      +  return { notice: 'Thanks for writing.' };
      +}
  - path: src/support/ContactForm.tsx
    diff: |
      @@
      +import { useActionState } from 'react';
      +import { useFormStatus } from 'react-dom';
      +import { sendMessage } from './sendMessage';
      +
      +export function ContactForm() {
      +  const [state, formAction] = useActionState(
      +    sendMessage,
      +    { notice: '' },
      +  );
      +  const { pending } = useFormStatus();
      +
      +  return (
      +    <form action={formAction}>
      +      <label>
      +        Order number
      +        <input name="order" required />
      +      </label>
      +      <label>
      +        How can we help?
      +        <textarea name="message" required />
      +      </label>
      +      <p role="status">{state.notice}</p>
      +      <button type="submit" disabled={pending}>
      +        Send
      +      </button>
      +    </form>
      +  );
      +}
  - path: src/validators.ts
    diff: |
      @@
       export function isGiftCode(text: string) {
         return /^[A-Z0-9]{16}$/.test(text);
       }

       export function isOrderNumber(text: string) {
         return /^[A-Z]{2}-\d{8}$/.test(text);
       }
issues:
  - id: form-status-outside-form
    category: bug
    tag: Form submission
    lineSelectors:
      - 'useFormStatus();'
      - 'disabled={pending}'
      - 'const [state, formAction]'
      - 'import { useFormStatus }'
    title: The Send button is never disabled
    explanation: >-
      `useFormStatus` reports on a form above the component that calls it. `ContactForm` renders the
      form itself, so the hook finds none and `pending` is always `false`. A customer who presses
      Send again during the two-second wait files a second ticket.
    detectionHint: '`useFormStatus` and the `<form>` that it should watch in the same component.'
    reviewComment: >-
      `useFormStatus` cannot see a form rendered by the same component, so Send stays enabled and a
      double click sends twice. `useActionState` returns the pending flag as its third value; let's
      use that.
    glossaryIds: [form-action]
    fix:
      - path: src/support/ContactForm.tsx
        diff: |
          @@
          -import { useFormStatus } from 'react-dom';
          @@
          -  const [state, formAction] = useActionState(
          -    sendMessage,
          -    { notice: '' },
          -  );
          -  const { pending } = useFormStatus();
          +  const [state, formAction, pending] =
          +    useActionState(sendMessage, { notice: '' });
  - id: fields-reset-on-validation-error
    category: bug
    tag: Form submission
    lineSelectors:
      - 'Invalid order number.'
      - '<textarea name="message"'
      - '<input name="order"'
      - '<form action'
      - 'type FormState'
    title: A mistyped order number erases the message
    explanation: >-
      React resets a form's uncontrolled inputs whenever its Action finishes without throwing, and
      returning an error notice counts as finishing. A customer who writes three paragraphs and
      types `AB-1234` sees "Invalid order number." under two empty fields. To keep the text, the
      Action has to return it so that each field can use it as its `defaultValue`.
    detectionHint: An Action that returns an error to a form whose fields have no `value` or `defaultValue`.
    reviewComment: >-
      React resets both fields after this early return, so one typo costs the customer their whole
      message. Could you return the submitted values with the notice and pass them to `defaultValue`?
    glossaryIds: [uncontrolled-input, form-action]
    fix:
      - path: src/support/sendMessage.ts
        diff: |
          @@
          -type FormState = { notice: string };
          +type FormState = {
          +  notice: string;
          +  orderNumber?: string;
          +  message?: string;
          +};
          @@
          -    return { notice: 'Invalid order number.' };
          +    return {
          +      notice: 'Invalid order number.',
          +      orderNumber,
          +      message,
          +    };
      - path: src/support/ContactForm.tsx
        diff: |
          @@
          -        <input name="order" required />
          +        <input
          +          name="order"
          +          defaultValue={state.orderNumber ?? ''}
          +          required
          +        />
          @@
          -        <textarea name="message" required />
          +        <textarea
          +          name="message"
          +          defaultValue={state.message ?? ''}
          +          required
          +        />
  - id: order-number-rule-duplicated
    category: design
    tag: Duplicated logic
    lineSelectors:
      - '.test(orderNumber)'
      - 'function isOrderNumber'
      - '\d{8}$/.test(text)'
    title: The order number format is defined twice
    explanation: >-
      The Action repeats the pattern that `isOrderNumber` already holds. The two agree today. If order
      numbers grow to nine digits and only `validators.ts` is updated, this form will turn away
      every customer with a new order.
    detectionHint: An inline pattern or condition that an existing helper already expresses.
    reviewComment: >-
      This is the same pattern as `isOrderNumber`, so a format change would have to be made in both
      places. Calling the helper keeps the rule in one.
    glossaryIds: [single-source-of-truth]
    fix:
      - path: src/support/sendMessage.ts
        diff: |
          @@
          +import { isOrderNumber } from '../validators';
           import { queueTicket } from './outbox';
          @@
          -  if (!/^[A-Z]{2}-\d{8}$/.test(orderNumber)) {
          +  if (!isOrderNumber(orderNumber)) {
safeLines:
  - lineSelector: '_previousState'
    reason: >-
      This parameter is unused but needed, because `useActionState` passes the previous state first
      and the form data second.
  - lineSelector: 'await queueTicket'
    reason: No `try` is needed, because `queueTicket` never throws and the outbox retries a failed request.
glossaryIds: [form-data]
