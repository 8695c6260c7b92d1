term: Idempotency key
definition: >-
  A value sent with a request to identify one operation. A server that supports such keys does not
  repeat the operation when it sees the same one again, which makes a retry safe.
