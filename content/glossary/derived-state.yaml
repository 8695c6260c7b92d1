term: Derived state
definition: >-
  A value that can be worked out from existing props or state. Calculating it when it is needed,
  instead of storing it, means it cannot go out of date.
codeExample:
  language: tsx
  code: |
    const area = width * height;
