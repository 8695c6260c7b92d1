term: State snapshot
definition: >-
  A state variable keeps one value for the whole render, including in that render's event handlers.
  Its setter asks for another render and does not change the variable.
codeExample:
  language: tsx
  code: |
    // score is 0
    setScore(5);
    console.log(score); // still 0
