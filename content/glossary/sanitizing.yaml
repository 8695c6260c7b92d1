term: Sanitizing
definition: >-
  Removing the parts of untrusted HTML that can run code, such as scripts and event handlers, while
  keeping its formatting. Use a library such as DOMPurify for it, not your own pattern.
codeExample:
  language: tsx
  code: |
    DOMPurify.sanitize(
      '<i onclick="run()">Hi</i>',
    ); // '<i>Hi</i>'
