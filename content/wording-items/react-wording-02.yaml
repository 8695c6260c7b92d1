category: security
snippet:
  language: tsx
  code: |
    const response = await fetch(
      `/api/payslips?token=${accessToken}`,
    );
issueText: >-
  The access token ends up in server and proxy logs.
options:
  - tone: good
    text: >-
      URLs get logged, and anyone who reads the logs could reuse this token. Please send it in the
      `Authorization` header instead.
    note: >-
      It says how the token leaks, who could use it and where it should travel.
  - tone: vague
    text: >-
      I am not completely sure about the way `accessToken` is handled in this call. Could you check
      it against our security guidelines when you get a chance?
    note: >-
      It sends the author to search a document for a rule that it could have stated.
  - tone: harsh
    text: >-
      Please tell me this is a joke. Who let you near the auth code?
    note: >-
      It questions the author's right to do the work and says nothing about the URL.
