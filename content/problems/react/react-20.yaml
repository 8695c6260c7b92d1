level: intermediate
frameworkArea: Forms
topic: xss
title: Return to the previous page after sign-in
description: >-
  People who signed in from a shared link landed on the home page. The sign-in link, shown on every
  page but the form's own, now carries the current address, and the form goes back there afterward.
  Errors also moved from a toast into the form. `signIn` throws when a request fails, and `Form`
  prevents the page reload and double submits.
verdictSummary: >-
  A crafted sign-in link can run JavaScript in the account of whoever uses it, or send them to another
  site. The error message also sits in state whose name suggests a boolean.
files:
  - path: src/auth/SignInLink.tsx
    contextLineCount: 1
    diff: |
      @@
       import { useLocation } from '../router';
       import { useSession } from './useSession';

       export function SignInLink() {
         const { isSignedIn } = useSession();
      +  const { pathname, search, hash } =
      +    useLocation();
      +  const returnPath = encodeURIComponent(
      +    pathname + search + hash,
      +  );

      =  if (isSignedIn) return null;
      =
         return (
      -    <a href="/sign-in">
      +    <a href={`/sign-in?next=${returnPath}`}>
             Sign in
      =    </a>
         );
       }
  - path: src/auth/SignInForm.tsx
    contextLineCount: 1
    diff: |
      @@
       import { useState } from 'react';
       import { Alert, Form } from '../ui';
       import { getErrorMessage, signIn } from './api';
       import { CredentialFields } from './CredentialFields';
       import { useCredentials } from './useCredentials';

       export function SignInForm() {
         const credentials = useCredentials();
      +  const [flag2, setFlag2] = useState('');

         async function handleSubmit() {
      +    setFlag2('');
           try {
             await signIn(credentials.values);
      -      window.location.href = '/';
      +      const params = new URLSearchParams(
      +        window.location.search,
      +      );
      +      const next = params.get('next') || '/';
      +      window.location.href = next;
           } catch (error) {
      -      showToast(getErrorMessage(error));
      +      setFlag2(getErrorMessage(error));
           }
      =  }
      =
      =  return (
           <Form onSubmit={handleSubmit}>
      +      {flag2 && <Alert>{flag2}</Alert>}
             <CredentialFields {...credentials} />
             <button type="submit">Sign in</button>
           </Form>
         );
       }
issues:
  - id: unchecked-next-url
    category: security
    tag: XSS
    lineSelectors:
      - 'window.location.href = next'
      - "params.get('next')"
      - 'new URLSearchParams'
      - 'window.location.search'
      - "window.location.href = '/'"
    title: A crafted link runs code after sign-in
    explanation: >-
      Anyone can write a link to the sign-in page, so `next` is not always the value that
      `SignInLink` built. With `?next=javascript:...`, assigning it to `window.location.href` runs
      that code right after the victim signs in. React blocks such URLs in a JSX `href`, but it has
      no say over `window.location`. With `?next=https://evil.example`, the same line is an open
      redirect to a fake site.
    detectionHint: A value from the query string that is assigned to `window.location`.
    reviewComment: >-
      Whoever writes the link controls `next`, so it can be a `javascript:` URL or another site.
      Let's accept only values that start with `/`, and put our origin in front so that
      `//evil.example` stays on this site too.
    glossaryIds: [javascript-url, open-redirect, origin]
    fix:
      - path: src/auth/SignInForm.tsx
        diff: |
          @@
          -      window.location.href = next;
          +      window.location.href = next.startsWith('/')
          +        ? window.location.origin + next
          +        : '/';
  - id: error-message-named-flag
    category: readability
    tag: Unclear name
    lineSelectors:
      - 'const [flag2, setFlag2]'
      - "setFlag2('');"
      - 'setFlag2(getErrorMessage'
      - '<Alert>'
    title: The error message is named like a boolean
    explanation: >-
      `flag2` holds text such as "Wrong password", but its name suggests a boolean and says nothing
      about errors. Someone who reads `setFlag2('')` has to find every other use to learn that it
      clears the message.
    detectionHint: A name with a number or a filler word, such as `flag` or `temp`, in place of a meaning.
    reviewComment: >-
      I read `flag2` as a boolean until I reached the `Alert`. How about `errorMessage` and
      `setErrorMessage`, so each use explains itself?
    glossaryIds: [descriptive-name]
    fix:
      - path: src/auth/SignInForm.tsx
        diff: |
          @@
          -  const [flag2, setFlag2] = useState('');
          +  const [errorMessage, setErrorMessage] =
          +    useState('');
          @@
          -    setFlag2('');
          +    setErrorMessage('');
          @@
          -      setFlag2(getErrorMessage(error));
          +      setErrorMessage(getErrorMessage(error));
          @@
          -      {flag2 && <Alert>{flag2}</Alert>}
          +      {errorMessage && (
          +        <Alert>{errorMessage}</Alert>
          +      )}
safeLines:
  - lineSelector: '/sign-in?next='
    reason: >-
      This link always points to `/sign-in`, and `encodeURIComponent` keeps the current address inside
      one query parameter.
