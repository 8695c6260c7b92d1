term: Coupling
definition: >-
  How much one piece of code depends on the details of another. Tightly coupled code is hard to
  reuse or test alone, and a change to one part can break the other.
