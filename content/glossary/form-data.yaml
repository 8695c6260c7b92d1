term: FormData
definition: >-
  The browser object that holds a submitted form's values as pairs of a field name and a value. Each
  value is a string or a file.
codeExample:
  language: tsx
  code: |
    const data = new FormData(form);
    data.get('city'); // 'Oslo'
