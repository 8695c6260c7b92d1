term: Iframe sandbox
definition: >-
  An `iframe` attribute that takes abilities away from the framed document, such as running scripts,
  submitting forms and using its normal origin. An empty value applies every restriction, and each
  `allow-` keyword lifts one.
codeExample:
  language: tsx
  code: |
    <iframe
      src={surveyUrl}
      sandbox="allow-forms"
    />
