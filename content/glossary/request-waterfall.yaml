term: Request waterfall
definition: >-
  Requests that each start only after the previous one has finished, so their waiting times add up.
  It is needed only when a request uses an earlier one's result.
