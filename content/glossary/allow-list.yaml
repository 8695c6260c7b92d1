term: Allow-list
definition: >-
  A fixed set of accepted values, with everything else rejected or replaced by a default. It is
  safer than blocking known bad values, because it needs no list of every possible attack.
codeExample:
  language: php
  code: |
    $rules = ['size' => 'in:small,large'];
