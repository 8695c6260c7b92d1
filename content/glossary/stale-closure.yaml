term: Stale closure
definition: >-
  A function keeps the props and state of the render that created it. If it is still called after
  later renders, it works with those old values and not the current ones.
