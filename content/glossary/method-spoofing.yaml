term: Method spoofing
definition: >-
  A way for HTML forms, which can only send GET and POST, to reach PUT, PATCH and DELETE routes. The
  form posts a hidden `_method` field, and Laravel routes the request by that value.
