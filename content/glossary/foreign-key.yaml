term: Foreign key
definition: >-
  A column that holds the id of a row in another table. A foreign key constraint, which
  `constrained()` adds, makes the database refuse an id that does not exist there.
codeExample:
  language: php
  code: |
    $table->foreignId('album_id')
        ->constrained();
