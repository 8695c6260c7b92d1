term: Decimal precision
definition: >-
  The total number of digits that a `decimal` column holds. Its scale is how many of those digits
  come after the point.
codeExample:
  language: php
  code: |
    // Holds up to 99.9
    $table->decimal('weight', 3, 1);
