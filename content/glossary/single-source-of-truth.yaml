term: Single source of truth
definition: >-
  Keeping each rule or value in one place, which all other code calls or reads. A change is then
  made once, and no copy can fall out of date.
