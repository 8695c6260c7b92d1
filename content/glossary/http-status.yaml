term: HTTP status
definition: >-
  The three-digit code that says how a request went. Codes in the 200s mean success, the 400s mean
  that the request was refused, and the 500s mean that the server failed.
