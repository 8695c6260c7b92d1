term: Hydration
definition: >-
  Building a model object from a database row. Eloquent does it for every row that `get()` returns,
  and each object takes time and memory.
