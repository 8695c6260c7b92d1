term: Context
definition: >-
  A way to give a value to every component below a provider without passing it as props. Each
  component that reads the context renders again when the value changes.
codeExample:
  language: tsx
  code: |
    const theme = useContext(ThemeContext);
