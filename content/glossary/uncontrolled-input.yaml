term: Uncontrolled input
definition: >-
  A form field with no `value` prop, so its text lives in the DOM element instead of React state.
  `defaultValue` sets the text that it starts with and returns to when the form is reset.
codeExample:
  language: tsx
  code: |
    <input name="city" defaultValue="" />
