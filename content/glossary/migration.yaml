term: Migration
definition: >-
  A file that changes the database's structure or data, and runs once in each environment. `up()`
  makes the change, and `down()` undoes it when the migration is rolled back.
