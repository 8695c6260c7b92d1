term: JavaScript URL
definition: >-
  A URL that starts with `javascript:`. Instead of loading a page, the browser runs the rest of the
  URL as code in the current one.
