category: security
snippet:
  language: php
  code: |
    $path = $request->file('passport')
        ->store('passports', 'public');
issueText: >-
  A passport scan can be opened by anyone who has its URL.
options:
  - tone: vague
    text: >-
      Since `passport` uploads are quite personal, could you give some thought to whether the
      storage side is in line with what people would expect from us? No rush.
    note: >-
      It raises privacy in general and never mentions the `public` disk.
  - tone: good
    text: >-
      Files on the `public` disk need no sign-in; a leaked URL exposes the scan. I would use a
      private disk and serve it from an authorized route.
    note: >-
      It explains the exposure and covers both storing the file and getting it back.
  - tone: harsh
    text: >-
      Passports on the `public` disk. Could you move them to a private one, or would you prefer to
      explain the leak to our lawyers yourself?
    note: >-
      It opens like a polite request and ends as a threat.
