/** A mistake in a content file, as opposed to a fault in the build. */
export class AuthoringError extends Error {}

/** Runs `action`, and puts `prefix` before each line of any AuthoringError that it throws. */
export function prefixAuthoringErrors<Result>(prefix: string, action: () => Result): Result {
  try {
    return action();
  } catch (error) {
    if (!(error instanceof AuthoringError)) throw error;
    const messages = error.message.split('\n').map((message) => `${prefix} ${message}`);
    throw new AuthoringError(messages.join('\n'));
  }
}
