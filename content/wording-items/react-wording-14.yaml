category: readability
snippet:
  language: tsx
  code: |
    menus.map((item) =>
      item.dishes.map((item) => item.name),
    );
issueText: >-
  The name `item` means two different things on one line.
options:
  - tone: harsh
    text: >-
      `item` inside `item`. Was a second word beyond you? Call them `menu` and `dish`.
    note: >-
      It offers good names right after mocking the author's ability.
  - tone: vague
    text: >-
      Naming is famously one of the hard problems, and this `map()` may be a case in point. See what
      you think after reading it with fresh eyes.
    note: >-
      It does not say which name is the problem or why.
  - tone: good
    text: >-
      The inner `item` shadows the outer one, so I first read `item.name` as the menu's name. How
      about `menu` and `dish`?
    note: >-
      It shows the exact misreading and proposes both names.
