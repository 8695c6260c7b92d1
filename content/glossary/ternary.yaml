term: Ternary
definition: >-
  An expression that chooses between two values. It gives the value after `?` when its condition is
  true, and the value after `:` otherwise.
codeExample:
  language: tsx
  code: |
    const icon = isMuted ? 'off' : 'on';
