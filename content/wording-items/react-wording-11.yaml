category: bug
snippet:
  language: tsx
  code: |
    const day = birthday.getDate();
    const month = birthday.getMonth();

    return <span>{month}/{day}</span>;
issueText: >-
  A birthday on March 5 is shown as 2/5.
options:
  - tone: good
    text: >-
      `getMonth()` counts from 0; March 5 shows as 2/5. Please add 1 to `month`.
    note: >-
      The cause, an example and the edit all fit in two short sentences.
  - tone: harsh
    text: >-
      Could you please look at the screen before requesting a review? `getMonth()` starts at 0, so
      you got every birthday wrong. Add 1.
    note: >-
      The polite opening is really an accusation of carelessness.
  - tone: vague
    text: >-
      Something about the `birthday` output seemed a little off when I tried it; it could be
      nothing, but please take a look.
    note: >-
      The reviewer saw a wrong date but shares neither the input nor the output.
