import { act, fireEvent, render, screen } from '@testing-library/react';
import type { FC } from 'react';

import { loadModule, type Revision } from './load-module';
import { EmptyStub } from './stub-components';
import { hasPayloadExecuted, SCRIPT_PAYLOAD } from './xss-payload';

type Exports = { SignInForm: FC };

afterEach(() => jest.restoreAllMocks());

async function submitSignIn(revision: Revision, next: string) {
  const { SignInForm } = loadModule<Exports>('react-20', revision, 'src/auth/SignInForm', {
    'src/ui': { Alert: EmptyStub, Form: 'form' },
    'src/auth/api': { getErrorMessage: String, signIn: jest.fn() },
    'src/auth/CredentialFields': { CredentialFields: EmptyStub },
    'src/auth/useCredentials': { useCredentials: () => ({ values: {} }) },
  });
  window.history.replaceState(null, '', `/sign-in?next=${encodeURIComponent(next)}`);
  render(<SignInForm />);
  await act(async () => fireEvent.submit(screen.getByText('Sign in').closest('form')!));
  // jsdom evaluates a javascript: URL in a 0 ms timeout, which fires before this one.
  await new Promise((resolve) => setTimeout(resolve, 0));
}

describe('head', () => {
  it('executes a javascript: URL in the next parameter', async () => {
    await submitSignIn('head', `javascript:${SCRIPT_PAYLOAD}`);

    expect(hasPayloadExecuted()).toBe(true);
  });
});

describe('fixed', () => {
  it('starts a page navigation instead of executing a javascript: URL in the next parameter', async () => {
    // jsdom logs an error in place of a page navigation, and does not expose the target URL.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();

    await submitSignIn('fixed', `javascript:${SCRIPT_PAYLOAD}`);

    expect(hasPayloadExecuted()).toBe(false);
    expect(consoleError.mock.calls).toMatchObject([
      [{ message: 'Not implemented: navigation (except hash changes)' }],
    ]);
  });
});
