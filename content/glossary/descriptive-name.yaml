term: Descriptive name
definition: >-
  A name that says what a variable holds or what a function does, so that a reader understands each
  use without looking up the definition.
codeExample:
  language: php
  code: |
    $n = count($seats); // vague
    $seatCount = count($seats); // clear
