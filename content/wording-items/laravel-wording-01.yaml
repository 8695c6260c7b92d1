category: bug
snippet:
  language: php
  code: |
    // app/Services/Geocoder.php
    $apiKey = env('GEOCODER_KEY');
issueText: >-
  The key from `.env` is null once the config is cached.
options:
  - tone: vague
    text: >-
      Could you take another look at how `$apiKey` is loaded? Settings can be a little tricky across
      environments.
    note: >-
      It hints at environments without saying what breaks or where the key should come from.
  - tone: good
    text: >-
      After `config:cache`, Laravel skips `.env`, so this key is null. Could you read it in
      `config/services.php` and call `config()` here?
    note: >-
      It names the trigger, the null key and both edits that fix it.
  - tone: harsh
    text: >-
      `env()` is null after `config:cache`; use `config()`. Please read the docs before opening the
      next PR.
    note: >-
      The fix is right, but the last sentence scolds the author for not knowing it.
