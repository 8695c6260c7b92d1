category: bug
snippet:
  language: tsx
  code: |
    // savedVolume is 0 to 100, or null.
    const volume = savedVolume || 50;
issueText: >-
  A listener who muted the sound gets half volume.
options:
  - tone: harsh
    text: >-
      Zero is falsy, so use `??`. I assumed we covered that in your interview.
    note: >-
      The calm wording still suggests that the author should not have been hired.
  - tone: vague
    text: >-
      Does the fallback for `savedVolume` cover all the edge cases we care about?
    note: >-
      Without the value 0, the author can honestly answer "yes" and move on.
  - tone: good
    text: >-
      `||` treats a saved 0 as missing, so muted listeners come back to volume 50. With `??`, we
      would fall back only when nothing is saved.
    note: >-
      It names the failing value, what the listener gets and the operator that fixes it.
