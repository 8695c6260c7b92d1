term: Mass assignment
definition: >-
  Setting many attributes of a model from one array. If the array comes unfiltered from a request,
  the sender can set any column that the model's `$fillable` or `$guarded` allows, whether or not
  the form shows it.
codeExample:
  language: php
  code: |
    $pet->update($attributes);
