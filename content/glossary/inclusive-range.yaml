term: Inclusive range
definition: >-
  A range that contains both its first and its last value. An inclusive range of days from Monday to
  Friday covers five whole days.
