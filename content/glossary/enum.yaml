term: Enum
definition: >-
  A type with a fixed set of named cases. In PHP, each case can be backed by the number or string
  that is stored in the database, so the code can use the name instead.
codeExample:
  language: php
  code: |
    enum Size: int {
        case Small = 1;
        case Large = 2;
    }
