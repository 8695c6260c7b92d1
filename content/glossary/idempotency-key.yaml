term: Idempotency key
definition: >-
  A value sent with a request to identify one operation. A server that sees the same key again does
  not repeat the operation, which makes a retry safe.
