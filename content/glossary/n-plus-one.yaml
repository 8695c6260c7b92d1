term: N+1 queries
definition: >-
  One query fetches a list, and then each of its N rows sends another query or request. The result
  is right, but the work grows with the length of the list.
codeExample:
  language: php
  code: |
    foreach (Pet::all() as $pet) {
        echo $pet->owner->name; // a query
    }
