term: Lazy loading
definition: >-
  Eloquent fetches a relationship the first time that you read it on a model. It looks like reading
  a property, but it sends a query for each model.
codeExample:
  language: php
  code: |
    $pet = Pet::first(); // query 1
    $pet->owner; // query 2
