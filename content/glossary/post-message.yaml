term: postMessage
definition: >-
  The browser method that sends data to another window or frame, even one with a different origin.
  Its second argument says which origin may receive the data, and the receiver learns the sender's
  from `event.origin`.
codeExample:
  language: tsx
  code: |
    mapWindow.postMessage(
      { zoom: 12 },
      'https://maps.example',
    );
