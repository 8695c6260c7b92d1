term: Middleware
definition: >-
  Code that a request passes through on its way to the controller. It can stop the request, as
  `auth` does for a guest, or change it, such as by trimming spaces from the input.
