term: Guard clause
definition: >-
  An `if` near the top of a function that deals with one case and returns early. The code after it
  needs no `else` and no extra indentation.
codeExample:
  language: tsx
  code: |
    if (!file) return;
    uploadFile(file);
