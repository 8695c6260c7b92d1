term: Nullable column
definition: >-
  A column that may hold null, which means no value. Laravel makes a column `NOT NULL` unless told
  otherwise, and the database then refuses to store null in it.
codeExample:
  language: php
  code: |
    $table->string('nickname')->nullable();
