category: security
snippet:
  language: php
  code: |
    $token = md5($user->email);
    $user->notify(new ResetPin($token));
issueText: >-
  Anyone who knows the email address can work out the reset token.
options:
  - tone: vague
    text: >-
      Is `md5()` still considered best practice? I remember reading some mixed opinions about it.
    note: >-
      It may prompt a switch to another hash, which would be just as predictable.
  - tone: harsh
    text: >-
      This is not security; it is a welcome mat. I am amazed you thought it was ready.
    note: >-
      It delivers a verdict on the author without explaining the attack or the fix.
  - tone: good
    text: >-
      Anyone can hash a known email address and reset that person's PIN. I would generate the token
      with `Str::random(64)`, and store its hash with an expiry time.
    note: >-
      It shows the attack and replaces the predictable input, which is the real fault.
