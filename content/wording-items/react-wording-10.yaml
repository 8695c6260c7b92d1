category: design
snippet:
  language: tsx
  code: |
    // Tracks the user's step count.
    function useSteps() {
      const steps = usePedometer();
      return <b>{steps} steps</b>;
    }
issueText: >-
  A data hook also decides how its number is displayed.
options:
  - tone: vague
    text: >-
      Hooks are at their best when they have clear boundaries; I am not certain `useSteps` is quite
      there yet. Happy to hear your thoughts on it anytime.
    note: >-
      It does not say which boundary is crossed, which forces another round of comments.
  - tone: good
    text: >-
      Because the hook returns markup, we cannot reuse the count in a chart or a goal. Return the
      number, and let the component render the `<b>`.
    note: >-
      It shows what the design prevents and says which part moves where.
  - tone: harsh
    text: >-
      Return the number so we can reuse it, and keep JSX in components. It is sweet that you tried
      writing a hook, though.
    note: >-
      The closing compliment talks down to the author.
