term: Full table scan
definition: >-
  Reading a table row by row to find the matches, which the database does when no index fits the
  query. It goes unnoticed on a hundred rows and can take seconds on millions.
