term: Route model binding
definition: >-
  Laravel's way of turning an id in the URL into a model before the controller runs, with a 404 if
  there is none. It proves that the record exists, not that the user may reach it.
codeExample:
  language: php
  code: |
    // GET /songs/{song}
    public function show(Song $song)
