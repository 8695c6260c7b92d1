category: bug
snippet:
  language: tsx
  code: |
    // lapTimes is [9, 80, 100]
    const ranking = lapTimes.toSorted();
issueText: >-
  The lap times come out as 100, 80, 9.
options:
  - tone: harsh
    text: >-
      Could you explain how 100 is less than 9? The default sort compares strings, as every beginner
      knows. Pass `(a, b) => a - b`.
    note: >-
      The question is a taunt, and "every beginner" ranks the author below one.
  - tone: good
    text: >-
      The default sort compares strings, so 100 comes before 9. Could you pass `(a, b) => a - b`?
    note: >-
      It gives the cause, a wrong result and the exact comparator.
  - tone: vague
    text: >-
      Nice use of `toSorted()`! Sorting in JavaScript has a few quirks, so it could be worth trying
      this with a wider range of data.
    note: >-
      The reviewer seems to know the quirk but leaves the author to rediscover it.
