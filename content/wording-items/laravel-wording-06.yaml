category: bug
snippet:
  language: php
  code: |
    // $amount is a float, such as 19.99.
    $cents = (int) ($amount * 100);
    $donation->update(['cents' => $cents]);
issueText: >-
  Some donations are saved one cent short.
options:
  - tone: good
    text: >-
      `19.99 * 100` is just under 1999 as a float, and the cast cuts it to 1998. I suggest calling
      `round()` before the cast.
    note: >-
      It gives an input that fails, which the author can use to test the suggested fix.
  - tone: vague
    text: >-
      Money is always a delicate subject, and `$amount * 100` caught my eye. Would you mind
      double-checking that we are comfortable with this conversion?
    note: >-
      The author already believes the line works, and gets no failing amount to try.
  - tone: harsh
    text: >-
      Congratulations, you turned 19.99 into 1998 cents. Use `round()`, and maybe leave the money
      code to someone else.
    note: >-
      The diagnosis is exact, but it tells the author that they cannot be trusted with the work.
