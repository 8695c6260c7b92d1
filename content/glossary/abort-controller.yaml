term: AbortController
definition: >-
  A browser object that cancels requests. Pass its `signal` to `fetch`; calling `abort()` then
  rejects the pending request and sets `signal.aborted` to true.
codeExample:
  language: tsx
  code: |
    const upload = new AbortController();
    fetch(url, { signal: upload.signal });
    upload.abort();
