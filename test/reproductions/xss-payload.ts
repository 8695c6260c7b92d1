import { fireEvent } from '@testing-library/react';

/** JavaScript whose only effect is to make `hasPayloadExecuted` return true. */
export const SCRIPT_PAYLOAD = "void document.body.setAttribute('data-executed', '')";
export const HTML_PAYLOAD = `<img src="x" onerror="${SCRIPT_PAYLOAD}">`;

afterEach(() => document.body.removeAttribute('data-executed'));

export function hasPayloadExecuted(): boolean {
  return document.body.hasAttribute('data-executed');
}

/** Fires the `error` event that a browser fires for a broken image, since jsdom loads no images. */
export function dispatchImageErrors(): void {
  document.querySelectorAll('img').forEach((image) => fireEvent.error(image));
}
