term: Cross-site scripting (XSS)
definition: >-
  A flaw where text from one person runs as JavaScript in another person's browser. The script runs
  as part of your site, so it can read the page and send requests as the signed-in visitor.
