term: Open redirect
definition: >-
  A flaw where a site sends visitors to any address that a link names. Attackers use it to make a
  link to a trusted site end on a fake one.
