term: Escaping
definition: >-
  Rewriting special characters so that they are treated as text instead of code, such as `<` to
  `&lt;` in HTML. HTML, JavaScript and URLs each need their own kind, and one does not protect the
  others.
