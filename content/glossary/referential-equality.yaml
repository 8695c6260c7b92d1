term: Referential equality
definition: >-
  Two objects, arrays or functions count as equal only when they are the very same one, whatever
  they contain. React compares state and dependencies this way, with `Object.is`.
codeExample:
  language: tsx
  code: |
    const sizes = [1, 2];
    Object.is(sizes, sizes); // true
    Object.is(sizes, [1, 2]); // false
