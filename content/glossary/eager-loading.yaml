term: Eager loading
definition: >-
  Fetching a relationship for a whole list of models up front, in one extra query. Reading it on any
  of those models afterward sends no more queries.
codeExample:
  language: php
  code: |
    Pet::with('owner')->get();
