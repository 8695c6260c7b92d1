term: Updater function
definition: >-
  A function passed to a state setter in place of a value. React calls it with the latest state and
  stores what it returns.
codeExample:
  language: tsx
  code: |
    setIsMuted((wasMuted) => !wasMuted);
