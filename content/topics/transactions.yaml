name: Transactions
tagline: Writes that must land together
icon: git-commit
category: bug
isCore: true
sortOrder: 5
summary: >-
  Some writes only make sense together, and a failure between them leaves the data half changed.
  `DB::transaction` commits them all when its closure returns, or rolls them all back when the
  closure throws. One statement, or writes that are each valid alone, cannot leave a half-done
  change.
examplePairs:
  - framework: laravel
    flawed:
      caption: can stop halfway
      language: php
      code: |
        // A pet is either adopted or listed.
        $pet->adoption()->delete();
        $pet->update(['is_listed' => true]);
    correct:
      caption: both writes or neither
      language: php
      code: |
        // A pet is either adopted or listed.
        DB::transaction(function () use ($pet) {
            $pet->adoption()->delete();
            $pet->update(['is_listed' => true]);
        });
checklist:
  - If the last write fails, is the saved data still valid?
  - Does every success commit and every failure roll back?
  - Does anything happen inside that a rollback cannot undo?
  - What if two requests run this at the same moment?
