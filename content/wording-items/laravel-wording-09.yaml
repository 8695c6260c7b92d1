category: readability
snippet:
  language: php
  code: |
    // render(bool $landscape, bool $color)
    $pdf = $poster->render(true, false);
issueText: >-
  The call does not show what its two booleans mean.
options:
  - tone: vague
    text: >-
      Small thing, and please feel free to push back: the `render()` call might not be quite as
      expressive as the rest of this very tidy file.
    note: >-
      The softening takes up the space where the booleans should have been mentioned.
  - tone: good
    text: >-
      Readers have to look up `render()` to decode `true, false`. Please name the arguments:
      `landscape: true, color: false`.
    note: >-
      It states the cost to the reader and supplies text that can be pasted in.
  - tone: harsh
    text: >-
      Ah yes, `true, false`, so very self-documenting. Use named arguments; the rest of us cannot
      read your mind.
    note: >-
      Named arguments are the answer, but the mock praise invites a defensive reply.
