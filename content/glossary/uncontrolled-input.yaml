term: Uncontrolled input
definition: >-
  A form field with no `value` prop, so its text lives in the DOM element instead of React state.
  `defaultValue` sets only the starting text.
codeExample:
  language: tsx
  code: |
    <input name="city" defaultValue="" />
