term: Database index
definition: >-
  A sorted structure that lets the database jump to the rows with a given value instead of checking
  them all. It speeds up reads at the cost of some disk space and slightly slower writes.
codeExample:
  language: php
  code: |
    $table->index('isbn');
