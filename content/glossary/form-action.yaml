term: Form Action
definition: >-
  A function passed to a form's `action` prop in React 19. When the form is submitted, React calls
  it with the form's data instead of loading a new page, and tracks it as pending until it finishes.
codeExample:
  language: tsx
  code: |
    <form action={subscribe}>
      <input name="email" />
    </form>
