term: Shallow copy
definition: >-
  A new outer array or object, such as the one that spread syntax makes. The arrays and objects
  inside it are still shared with the original.
codeExample:
  language: tsx
  code: |
    const copy = { ...car };
    copy === car; // false
    copy.engine === car.engine; // true
