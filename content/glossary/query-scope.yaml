term: Query scope
definition: >-
  A model method that gives a name to reusable query conditions. Laravel drops the `scope` prefix,
  so `scopePublished` is called as `published()`.
codeExample:
  language: php
  code: |
    Song::published()->paginate();
