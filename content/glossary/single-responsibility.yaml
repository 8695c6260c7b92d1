term: Single responsibility
definition: >-
  The idea that a class or function should have one job, and so one reason to change. Code that
  mixes jobs, such as storing data and choosing what the user sees, is harder to reuse and to test.
