category: readability
snippet:
  language: php
  code: |
    $isNotPaused = ! $campaign->is_paused;
    if (! $isNotPaused) {
        return;
    }
issueText: >-
  The condition is a double negative.
options:
  - tone: vague
    text: >-
      The logic around `$isNotPaused` might benefit from another pass when you have a moment; there
      is probably a nicer way to put it.
    note: >-
      "A nicer way" does not say what is hard to read or what to write instead.
  - tone: harsh
    text: >-
      I am not unconvinced that you were not trying to confuse us. Could you write `if
      ($campaign->is_paused)` like a normal person?
    note: >-
      The rewrite is correct, but it comes with a parody and an insult.
  - tone: good
    text: >-
      The two negations make this easy to read backward. Could you test `$campaign->is_paused`
      directly?
    note: >-
      It says how a reader would go wrong and gives the replacement condition.
