term: Rollback
definition: >-
  Undoing every write made since a transaction began. It does not undo work outside the database,
  such as an email that was already sent.
