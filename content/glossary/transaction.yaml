term: Transaction
definition: >-
  A group of database writes that succeed or fail as one. A commit makes them all permanent and
  visible to other connections, and a rollback undoes them all.
codeExample:
  language: php
  code: |
    DB::transaction(function () {
        Vote::query()->delete();
        Poll::query()->delete();
    });
