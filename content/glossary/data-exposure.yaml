term: Data exposure
definition: >-
  Private data or a secret reaching a place where people who are not entitled to it can read it.
