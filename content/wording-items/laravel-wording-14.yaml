category: readability
snippet:
  language: php
  code: |
    // Keep backups for one week.
    $cutoff = now()->subDays(
        self::RETENTION_DAYS, // now 30
    );
issueText: >-
  The first comment still describes the old retention period.
options:
  - tone: good
    text: >-
      The comment says one week while the constant is 30 days, and a reader may "fix" the wrong one.
      I suggest deleting the comment, since the name covers it.
    note: >-
      It shows the mismatch, the mistake it invites and which side to change.
  - tone: harsh
    text: >-
      Delete the "one week" comment; it is 30 days now. Apparently reading one line up was too much
      effort.
    note: >-
      The request is clear, but the second sentence calls the author lazy.
  - tone: vague
    text: >-
      A few things near `$cutoff` look slightly out of date; a general tidy-up would not hurt.
    note: >-
      The author cannot tell whether the comment or the constant is the outdated part.
