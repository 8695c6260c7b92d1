term: Client bundle
definition: >-
  The JavaScript files that the build produces and every visitor's browser downloads. Anyone can
  read the values in them, even when the code is minified.
