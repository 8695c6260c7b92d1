category: security
snippet:
  language: tsx
  code: |
    function signOut() {
      // The session lives in a cookie.
      setCurrentUser(null);
      navigate('/goodbye');
    }
issueText: >-
  The session stays valid after the user signs out.
options:
  - tone: harsh
    text: >-
      A sign-out that signs nobody out, truly your finest work. Call `POST /logout`; the session is
      still alive.
    note: >-
      It identifies the missing request, but leads with mock praise.
  - tone: vague
    text: >-
      Sign-out flows can be subtle, so we should probably make sure `signOut` does everything it
      needs to.
    note: >-
      "Everything it needs to" hides the one step that is missing.
  - tone: good
    text: >-
      Only React state is cleared; on a shared computer, the next person can reload and be signed
      in. We need to end the session on the server before navigating.
    note: >-
      It gives a realistic way to misuse the session and says when and where to end it.
