level: advanced
frameworkArea: Hooks
topic: sensitive-data
title: Embed the billing portal
description: >-
  The billing page of our single-page app now embeds the billing team's portal, which runs on its
  own domain. The portal posts `token-request` to get the user's API access token, and
  `help-request` when someone asks for support inside it. A portal session lasts 15 minutes, after
  which the page returns to the account overview. The route requires sign-in, and our existing
  `Embed` sets the frame's permissions and shows load errors.
verdictSummary: >-
  Any site that opens the billing page can ask for the user's access token and get it. A leftover timer
  pulls people away from other pages, and the hook depends on the id of a button that it does not own.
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
       import { usePortalMessages } from './usePortalMessages';

       export function BillingPage() {
         const helpDialog = useDialog();

      +  const token = useAccessToken();
      +  usePortalMessages(token);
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
      +
      +      if (event.data === 'help-request') {
      +        document.getElementById('help')?.click();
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
      - "'help-request'"
      - 'id="help"'
      - 'onClick={helpDialog.open}'
      - 'usePortalMessages(token);'
    title: The hook depends on the page's markup
    explanation: >-
      The hook opens the dialog by finding the page's button in the DOM and clicking it. That works
      today, but no import or type records the link between the two files. If someone renames
      `id="help"` or moves the button into a closed menu, help requests from the portal will do
      nothing, with no error.
    detectionHint: A lookup on `document` that operates an element which another component renders.
    reviewComment: >-
      Clicking `#help` ties this hook to the page's markup. I'd take an `onHelpRequest` callback
      instead, and let the page open its own dialog.
    glossaryIds: [coupling]
    fix:
      - path: src/billing/usePortalMessages.ts
        diff: |
          @@
          -export function usePortalMessages(token: string) {
          +export function usePortalMessages(
          +  token: string,
          +  onHelpRequest: () => void,
          +) {
          @@
          -        document.getElementById('help')?.click();
          +        onHelpRequest();
          @@
          -  }, [token]);
          +  }, [token, onHelpRequest]);
      - path: src/billing/BillingPage.tsx
        diff: |
          @@
          -  usePortalMessages(token);
          +  usePortalMessages(token, helpDialog.open);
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
