category: design
snippet:
  language: tsx
  code: |
    // theme.colors.brand is '#0a7d55'
    <h2 style={{ color: '#0a7d55' }}>
      {exhibit.title}
    </h2>
issueText: >-
  The heading keeps its own copy of the brand color.
options:
  - tone: vague
    text: >-
      Styling tends to get harder as an app grows, so could you please consider whether this `style`
      prop is the most future-proof option for us?
    note: >-
      "Future-proof" could mean a class, a component or the theme, and the author must guess.
  - tone: good
    text: >-
      This hex value copies the brand color, so a theme change would miss this heading. Please use
      `theme.colors.brand`.
    note: >-
      It identifies the copy, the change that would expose it and the value to use.
  - tone: harsh
    text: >-
      Another hard-coded color from you, what a surprise. It is `theme.colors.brand`; do try to keep
      up.
    note: >-
      It names the right value while presenting the slip as a personal habit.
