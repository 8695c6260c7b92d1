term: SQL injection
definition: >-
  A flaw where text from a user becomes part of a SQL statement. The database cannot tell the
  user's text from yours, so the user can change what the statement reads or writes.
codeExample:
  language: php
  code: |
    // $code is: x' or '1'='1
    Gift::whereRaw("code = '$code'");
