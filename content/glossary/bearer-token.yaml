term: Bearer token
definition: >-
  A secret string sent in a request's `Authorization` header. The server trusts whoever presents it,
  so it needs the same care as a password.
