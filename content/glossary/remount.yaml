term: Remount
definition: >-
  React discarding a component's state and DOM elements and creating them again. It happens when the
  component's type or `key` differs from the previous render.
codeExample:
  language: tsx
  code: |
    // A new songId resets the player.
    <Player key={songId} />
