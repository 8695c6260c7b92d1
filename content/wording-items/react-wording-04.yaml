category: readability
snippet:
  language: tsx
  code: |
    if (~allergens.indexOf('peanut')) {
      showAllergyWarning();
    }
issueText: >-
  A bitwise trick hides a simple membership check.
options:
  - tone: good
    text: >-
      Many readers will misread `~` as "not found". `allergens.includes('peanut')` does the same job
      plainly.
    note: >-
      It names the likely misreading and offers an equivalent that needs no decoding.
  - tone: harsh
    text: >-
      We are all very impressed that you know the `~` operator. Now please change it to `includes()`
      so the grown-ups can read it.
    note: >-
      It treats a style choice as showing off and calls the author a child.
  - tone: vague
    text: >-
      Interesting way to write this condition! I had to pause on `allergens.indexOf` for a second,
      though that may well just be me.
    note: >-
      It reports a reaction, takes it back and asks for nothing.
