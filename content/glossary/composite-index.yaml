term: Composite index
definition: >-
  One index over several columns, sorted by the first and then by the next, as a phone book is by
  last name and then first name. It helps little when a query does not filter on its first column.
codeExample:
  language: php
  code: |
    $table->index(['country', 'city']);
