term: Validation rule
definition: >-
  A check that one input field must pass before the app uses it. A field's rules work together, and
  when one fails, Laravel sends the user an error for that field.
codeExample:
  language: php
  code: |
    'city' => ['required', 'string'],
