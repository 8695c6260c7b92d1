category: security
snippet:
  language: php
  code: |
    Route::post('/verify-pin', [
        PinController::class, 'verify',
    ])->middleware('auth');
issueText: >-
  Nothing stops a script from trying all 10,000 PINs.
options:
  - tone: harsh
    text: >-
      Unlimited guesses at a four-digit PIN? How generous of you. Add `throttle` middleware, unless
      we are now on the attackers' side.
    note: >-
      It names the middleware, but wraps it in two jokes at the author's expense.
  - tone: vague
    text: >-
      Thanks for adding `auth` here. PINs are a sensitive area, so could you please make sure we
      have all the usual protections in place?
    note: >-
      The author has to guess which of "the usual protections" is missing.
  - tone: good
    text: >-
      With no attempt limit, a script can try every PIN. Add `throttle:5,60` to allow five tries an
      hour.
    note: >-
      Two short sentences give the gap, the attack and the exact middleware.
