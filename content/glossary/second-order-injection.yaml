term: Second-order injection
definition: >-
  An injection in two steps: a user's text is stored safely, and other code later reads it back and
  puts it into SQL. It is easy to miss because the query has no request value in sight.
