term: Aggregate query
definition: >-
  A query in which the database works out a count, sum, average, minimum or maximum, and returns
  that value instead of the rows.
codeExample:
  language: php
  code: |
    Pet::avg('weight');
