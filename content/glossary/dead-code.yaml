term: Dead code
definition: >-
  Code that never runs, such as a commented-out block or a function that nothing calls. Readers
  still have to work out whether it matters, and version control already keeps old code.
