term: Backfill
definition: >-
  A one-time task that fills a new column or table with values for the records that already exist.
