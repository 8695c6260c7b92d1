level: advanced
frameworkArea: API calls
topic: sensitive-data
title: Handle failed card payments
description: >-
  A failed charge used to leave the Pay button locked in its loading state. Now a timeout, common at
  peak times, gets one retry, and a failure shows `PaymentHelp`, which checks the order and links to
  a new checkout. I also tidied the form. Both vendors are already set up: the gateway makes one
  charge per idempotency key and its errors hold only a code, and the error tracker stores what
  `captureError` is given.
verdictSummary: >-
  Each failed payment sends full card details to an outside company, and a slow payment can be charged
  twice. The form also gains a variable whose name means the opposite of its value.
files:
  - path: src/checkout/PaymentForm.tsx
    contextLineCount: 1
    diff: |
      @@
       import { CardFields, ErrorList, PayButton } from '../ui';
       import { PaymentHelp } from './PaymentHelp';
       import { Receipt } from './Receipt';
       import { usePayment } from './usePayment';
       import { validateCard } from './validateCard';

       interface Props {
         orderId: string;
       }

       export function PaymentForm({ orderId }: Props) {
         const { form, setForm, status, submitPayment } =
           usePayment(orderId);

      =  if (status === 'paid') {
      =    return <Receipt orderId={orderId} />;
      =  }

      +  if (status === 'failed') {
      +    return <PaymentHelp orderId={orderId} />;
      +  }
      +
         const errors = validateCard(form);
      +  const isValid = errors.length > 0;

      =  return (
      =    <section>
      =      <CardFields
      =        value={form}
      =        onValueChange={setForm}
             />
      -      {errors.length > 0 && <ErrorList errors={errors} />}
      +      {isValid && <ErrorList errors={errors} />}
             <PayButton
      -        disabled={errors.length > 0}
      +        disabled={isValid}
               isLoading={status === 'pending'}
      =        onClick={submitPayment}
      =      />
           </section>
         );
       }
  - path: src/checkout/usePayment.ts
    contextLineCount: 1
    diff: |
      @@
       import { useState } from 'react';
       import { captureError } from '../monitoring';
       import { chargeCard } from './api';

       type Status = 'idle' | 'pending' | 'paid' | 'failed';

       export function usePayment(orderId: string) {
         const [status, setStatus] = useState<Status>('idle');
      =  const [form, setForm] = useState({
      =    cardNumber: '',
      =    expiry: '',
      =    cvc: '',
      =  });
      =
      =  async function submitPayment() {
           setStatus('pending');
      -    await chargeCard({ orderId, card: form });
      -    setStatus('paid');
      +    try {
      +      await chargeCard({ orderId, card: form });
      +      setStatus('paid');
      +    } catch (error) {
      +      setStatus('failed');
      +      captureError(error, { ...form, orderId });
      +    }
         }

         return { form, setForm, status, submitPayment };
       }
  - path: src/checkout/api.ts
    contextLineCount: 1
    diff: |
      @@
       import { gateway, retryOnTimeout } from '../http';

       export interface Charge {
         orderId: string;
         card: {
           cardNumber: string;
           expiry: string;
           cvc: string;
         };
       }

       export function chargeCard(charge: Charge) {
      -  return gateway.post('/charges', charge);
      +  return retryOnTimeout(() =>
      +    gateway.post('/charges', charge, {
      +      idempotencyKey: crypto.randomUUID(),
      +    }),
      +  );
       }
issues:
  - id: card-details-in-error-report
    category: security
    tag: Data exposure
    lineSelectors:
      - 'captureError'
      - 'const [form, setForm]'
      - "cardNumber: ''"
      - "expiry: ''"
      - "cvc: ''"
    title: Card details are sent to the error tracker
    explanation: >-
      `...form` copies every field into the report: the card number, the expiry date and the CVC.
      One failed payment is enough to store a usable card on another company's servers. Anyone who
      can read the error reports, there or on your team, can spend with it.
    detectionHint: A whole form or state object spread into a log, an error report or an analytics event.
    reviewComment: >-
      Spreading `form` sends the card number and CVC to the third-party tracker. Please report only
      `orderId`, which is enough to look the payment up.
    glossaryIds: [data-exposure]
    fix:
      - path: src/checkout/usePayment.ts
        diff: |
          @@
          -      captureError(error, { ...form, orderId });
          +      captureError(error, { orderId });
  - id: new-idempotency-key-on-retry
    category: bug
    tag: Error handling
    lineSelectors:
      - 'crypto.randomUUID()'
      - 'retryOnTimeout'
      - "gateway.post('/charges', charge, {"
      - "return gateway.post('/charges', charge);"
      - 'export function chargeCard'
    title: A slow payment is charged twice
    explanation: >-
      A timeout means that no answer arrived in time, and the first charge may still have gone
      through. The retry runs the callback again, so `crypto.randomUUID()` makes a different key and
      the gateway sees a new charge. A customer with a slow $80 order pays $160.
    detectionHint: An idempotency key that is generated inside the code that gets retried.
    reviewComment: >-
      Each attempt gets its own key, so the gateway cannot recognize the retry and may charge twice.
      Can we create the key once, outside the callback?
    glossaryIds: [idempotency-key]
    fix:
      - path: src/checkout/api.ts
        diff: |
          @@
          +  const idempotencyKey = crypto.randomUUID();
             return retryOnTimeout(() =>
               gateway.post('/charges', charge, {
          -      idempotencyKey: crypto.randomUUID(),
          +      idempotencyKey,
  - id: inverted-is-valid-name
    category: readability
    tag: Unclear name
    lineSelectors:
      - 'const isValid'
      - '{isValid &&'
      - 'disabled={isValid}'
      - '{errors.length > 0 &&'
      - 'disabled={errors.length > 0}'
    title: The name says valid when the form has errors
    explanation: >-
      `isValid` is `true` when there is at least one error. The form behaves as it did before,
      because both uses expect that meaning. But `disabled={isValid}` reads like a mistake, and the
      next person may "correct" it to `!isValid` and block every good card.
    detectionHint: A boolean whose name does not match the condition that is assigned to it.
    reviewComment: >-
      The behavior is right, but `isValid` is true for an invalid form, so both uses read backward.
      `hasErrors` would say what it holds.
    glossaryIds: [descriptive-name]
    fix:
      - path: src/checkout/PaymentForm.tsx
        diff: |
          @@
          -  const isValid = errors.length > 0;
          +  const hasErrors = errors.length > 0;
          @@
          -      {isValid && <ErrorList errors={errors} />}
          +      {hasErrors && <ErrorList errors={errors} />}
          @@
          -        disabled={isValid}
          +        disabled={hasErrors}
safeLines:
  - lineSelector: { text: 'await chargeCard', occurrence: 2 }
    reason: This call passes the whole form too, but to the payment gateway, which needs the card to charge it.
