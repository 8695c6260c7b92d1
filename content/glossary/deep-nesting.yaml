term: Deep nesting
definition: >-
  Conditions or loops placed inside one another for several levels. A reader has to remember every
  enclosing level to know when the innermost line runs.
