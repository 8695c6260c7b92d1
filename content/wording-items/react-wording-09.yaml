category: readability
snippet:
  language: tsx
  code: |
    const hasVacancy = campsites.reduce(
      (found, site) => found || site.isFree,
      false,
    );
issueText: >-
  A yes-or-no check is buried in an accumulator.
options:
  - tone: good
    text: >-
      Readers have to trace `found` through the `reduce()` to see that it means "any site is free".
      Would you swap it for `campsites.some((site) => site.isFree)`?
    note: >-
      It describes the extra reading effort and writes out the simpler expression.
  - tone: vague
    text: >-
      Could you make `hasVacancy` a little more idiomatic? It seems like a lot for what it does.
    note: >-
      An author who knew the idiom would have used it, and the comment does not name it.
  - tone: harsh
    text: >-
      Four lines to reinvent `some()`. Are you paid by the line, or did you stop reading at
      `reduce()`?
    note: >-
      The right method is there, but only as the setup for an insult.
