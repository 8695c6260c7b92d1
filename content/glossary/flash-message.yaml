term: Flash message
definition: >-
  A short notice that stays in the session only until the end of the next request. It lets the page
  after a redirect say what just happened.
codeExample:
  language: php
  code: |
    return back()->with('status', 'Sent.');
