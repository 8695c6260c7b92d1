term: Column modifier
definition: >-
  A method chained onto a column in a migration to refine its definition, such as `nullable()`,
  `default()` or `unsigned()`.
codeExample:
  language: php
  code: |
    $table->integer('votes')->default(0);
