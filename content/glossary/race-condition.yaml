term: Race condition
definition: >-
  A bug in which the result depends on the timing of two operations that overlap. Each works when
  run alone, so it rarely shows up in testing.
