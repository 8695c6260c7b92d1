category: bug
snippet:
  language: php
  code: |
    $startsAt = Carbon::now();
    $endsAt = $startsAt->addDays(14);
    $trial = new Trial($startsAt, $endsAt);
issueText: >-
  The trial starts and ends at the same moment.
options:
  - tone: harsh
    text: >-
      `addDays()` mutates `$startsAt`, so the trial lasts zero days. Add `copy()` before it. This is
      why I always have to check your PRs twice.
    note: >-
      Two useful sentences are undone by a third about the author's track record.
  - tone: vague
    text: >-
      Dates are easy to get wrong. Some more tests around here would be welcome, please.
    note: >-
      It asks for tests without naming the case that fails.
  - tone: good
    text: >-
      `addDays()` changes `$startsAt` too, so both dates land two weeks out and the trial has no
      length. Could you call `copy()` first?
    note: >-
      It explains the surprising mutation, its result and the one call that prevents it.
