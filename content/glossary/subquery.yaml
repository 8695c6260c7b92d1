term: Subquery
definition: >-
  A query nested inside another SQL statement. Both travel to the database together, as one
  statement.
codeExample:
  language: php
  code: |
    $ids = Like::select('song_id');
    Song::whereIn('id', $ids)->get();
