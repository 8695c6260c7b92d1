term: List key
definition: >-
  The `key` prop that tells React which list item is which from one render to the next. A row's
  state and DOM elements stay with its key.
codeExample:
  language: tsx
  code: |
    <Track key={track.id} track={track} />
