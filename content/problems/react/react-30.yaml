level: advanced
frameworkArea: Hooks
topic: sensitive-data
title: Embed the billing portal
description: >-
  The billing page of our single-page app now embeds the billing team's portal, which runs on its
  own domain and posts `token-request` to get the user's API access token. A portal session lasts 15
  minutes, after which our imported `router` returns to the account overview. For an overdue
  account, the page also opens its help dialog on each visit. The route requires sign-in,
  `useAccount` reads the loaded account from context, and our existing `Embed` sets the frame's
  permissions and shows load errors.
verdictSummary: >-
  Any site that opens the billing page can ask for the user's access token and get it. A leftover timer
  pulls people away from other pages, and a hook depends on the id of a button that it does not own.
files:
  - path: src/billing/BillingPage.tsx
    contextLineCount: 2
    diff: |
      @@
       import { useEffect } from 'react';
       import { useAccessToken } from '../auth';
       import { HelpDialog } from '../help/HelpDialog';
       import { router } from '../router';
       import { Embed, Page, useDialog } from '../ui';
       import { PORTAL_ORIGIN, PORTAL_SESSION_MS } from './config';
       import { useOverdueHelp } from './useOverdueHelp';
       import { usePortalMessages } from './usePortalMessages';

       export function BillingPage() {
         const helpDialog = useDialog();

      +  const token = useAccessToken();
      +  usePortalMessages(token);
      +  useOverdueHelp();
      +
      +  useEffect(() => {
      +    setTimeout(() => {
      +      router.navigate('/account');
      +    }, PORTAL_SESSION_MS);
      +  }, []);
      +
         return (
           <Page title="Billing">
      +      <Embed
      +        title="Billing portal"
      +        src={`${PORTAL_ORIGIN}/embed`}
      +      />
             <button
               id="help"
      =        type="button"
      =        onClick={helpDialog.open}
      =      >
      =        Get help
      =      </button>
      =      <HelpDialog state={helpDialog} />
           </Page>
         );
       }
  - path: src/billing/useOverdueHelp.ts
    diff: |
      @@
      +import { useEffect } from 'react';
      +import { useAccount } from '../account';
      +
      +export function useOverdueHelp() {
      +  const { isOverdue } = useAccount();
      +
      +  useEffect(() => {
      +    if (!isOverdue) return;
      +
      +    document.getElementById('help')?.click();
      +  }, [isOverdue]);
      +}
  - path: src/billing/usePortalMessages.ts
    diff: |
      @@
      +import { useEffect } from 'react';
      +
      +export function usePortalMessages(token: string) {
      +  useEffect(() => {
      +    function handleMessage(event: MessageEvent) {
      +      if (event.data === 'token-request') {
      +        const sender = event.source as Window;
      +        sender.postMessage({ token }, '*');
      +      }
      +    }
      +
      +    window.addEventListener('message', handleMessage);
      +    return () => {
      +      window.removeEventListener(
      +        'message',
      +        handleMessage,
      +      );
      +    };
      +  }, [token]);
      +}
issues:
  - id: token-sent-to-any-origin
    category: security
    tag: Data exposure
    lineSelectors:
      - 'sender.postMessage'
      - 'const sender'
      - "'token-request'"
      - 'function handleMessage'
      - 'window.addEventListener'
    title: Any site can ask for the access token
    explanation: >-
      A `message` listener hears from any window that has a reference to this one, not only from the
      embedded portal. A page on `evil.example` can open the billing page with `window.open` and
      post `token-request`. Nothing checks `event.origin`, and `'*'` lets the reply go to any
      origin, so that page receives the token and can call the API as the user.
    detectionHint: >-
      A `message` listener that never compares `event.origin`, or a secret posted with `'*'` as its
      target.
    reviewComment: >-
      This replies to any sender with the access token. Please ignore messages unless `event.origin`
      is `PORTAL_ORIGIN`, and use that origin as the target instead of `'*'`.
    glossaryIds: [post-message, origin, bearer-token]
    fix:
      - path: src/billing/usePortalMessages.ts
        diff: |
          @@
           import { useEffect } from 'react';
          +import { PORTAL_ORIGIN } from './config';
          @@
               function handleMessage(event: MessageEvent) {
          +      if (event.origin !== PORTAL_ORIGIN) {
          +        return;
          +      }
          +
          @@
          -        sender.postMessage({ token }, '*');
          +        sender.postMessage(
          +          { token },
          +          PORTAL_ORIGIN,
          +        );
  - id: session-timeout-not-cleared
    category: bug
    tag: Effect cleanup
    lineSelectors:
      - 'setTimeout'
      - 'router.navigate'
      - 'PORTAL_SESSION_MS'
      - { text: 'useEffect(() => {', occurrence: 1 }
      - '}, []);'
    title: The timer redirects people who already left
    explanation: >-
      A timer belongs to the browser tab, so it keeps running after the component unmounts, and this
      effect returns no cleanup to cancel it. Someone who leaves billing after one minute is sent to
      `/account` 14 minutes later, in the middle of whatever they are doing. Each visit to billing
      starts one more timer.
    detectionHint: An effect that calls `setTimeout` or `setInterval` and returns nothing.
    reviewComment: >-
      The timeout outlives this page, so it redirects people who have moved on. Could the effect
      return a cleanup that calls `clearTimeout`?
    glossaryIds: [effect, effect-cleanup]
    fix:
      - path: src/billing/BillingPage.tsx
        diff: |
          @@
          -    setTimeout(() => {
          +    const timeoutId = setTimeout(() => {
                 router.navigate('/account');
               }, PORTAL_SESSION_MS);
          +    return () => clearTimeout(timeoutId);
  - id: hook-clicks-page-button
    category: design
    tag: Tight coupling
    lineSelectors:
      - 'getElementById'
      - 'function useOverdueHelp'
      - 'id="help"'
      - 'onClick={helpDialog.open}'
      - 'useOverdueHelp();'
    title: The hook depends on the page's markup
    explanation: >-
      The hook opens the dialog by finding the page's button in the DOM and clicking it. That works
      today, but no import or type records the link between the two files. If someone renames
      `id="help"` or moves the button into a closed menu, the dialog will stop opening for overdue
      accounts, with no error.
    detectionHint: A lookup on `document` that operates an element which another component renders.
    reviewComment: >-
      Clicking `#help` ties this hook to the page's markup. I'd take an `onOverdue` callback instead,
      and let the page open its own dialog.
    glossaryIds: [coupling, effect-event]
    fix:
      - path: src/billing/useOverdueHelp.ts
        diff: |
          @@
          -import { useEffect } from 'react';
          +import { useEffect, useEffectEvent } from 'react';
          @@
          -export function useOverdueHelp() {
          +export function useOverdueHelp(
          +  onOverdue: () => void,
          +) {
             const { isOverdue } = useAccount();
          +  const openHelp = useEffectEvent(onOverdue);
          @@
          -    document.getElementById('help')?.click();
          +    openHelp();
      - path: src/billing/BillingPage.tsx
        diff: |
          @@
          -  useOverdueHelp();
          +  useOverdueHelp(helpDialog.open);
          @@
          -        id="help"
safeLines:
  - lineSelector: '${PORTAL_ORIGIN}/embed'
    reason: The frame's address is built from a constant, and holds neither user input nor the token.
  - lineSelector: '}, [token]);'
    reason: >-
      A new token runs the effect again, but the cleanup removes the old listener first, so listeners
      do not accumulate.
glossaryIds: [effect-cleanup]
