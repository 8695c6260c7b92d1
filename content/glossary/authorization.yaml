term: Authorization
definition: >-
  Deciding whether this user may do this action to this record. Signing in proves only who someone
  is, so it does not replace this check.
codeExample:
  language: php
  code: |
    Gate::authorize('delete', $photo);
