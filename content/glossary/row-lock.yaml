term: Row lock
definition: >-
  A hold that a transaction takes on a database row until it commits or rolls back. Any other
  transaction that tries to change or lock that row has to wait.
codeExample:
  language: php
  code: |
    // Inside a transaction
    Auction::lockForUpdate()->find($id);
