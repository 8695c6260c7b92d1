term: Bound parameter
definition: >-
  A value that travels to the database apart from the SQL text, in place of a `?`. Whatever
  characters it holds, it stays data. Only values can be bound, never column names or keywords.
codeExample:
  language: php
  code: |
    $query->whereRaw('total > ?', [$min]);
