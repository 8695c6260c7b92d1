category: security
snippet:
  language: tsx
  code: |
    // Sheets are shared between users.
    const result = eval(cell.formula);

    return <td>{result}</td>;
issueText: >-
  One user's formula runs as code in another user's browser.
options:
  - tone: vague
    text: >-
      `eval()` has a bit of a reputation, and some teams prefer to stay away from it. Might be worth
      weighing the pros and cons before we merge?
    note: >-
      It makes a security hole sound like a preference and offers no alternative.
  - tone: harsh
    text: >-
      `eval()` on shared input lets anyone run code as the viewer; use a math-only parser. Frankly,
      I now worry about everything else you have shipped.
    note: >-
      The first sentence is a complete review, and the second only casts doubt on the author.
  - tone: good
    text: >-
      `eval()` lets a sheet's author run any script as the viewer. Could you use a parser that
      accepts only arithmetic?
    note: >-
      It says who can attack whom and what the replacement must be limited to.
