term: Falsy value
definition: >-
  A value that JavaScript treats as false in a condition, such as `false`, `0`, `''`, `null`,
  `undefined` and `NaN`.
codeExample:
  language: tsx
  code: |
    Boolean('');  // false
    Boolean('0'); // true
