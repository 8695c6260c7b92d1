term: Memoization
definition: >-
  Reusing an earlier result while its inputs are unchanged. In React, `useMemo` does this for a
  calculation and `memo` for a component's render. It pays off only when the skipped work is
  expensive.
codeExample:
  language: tsx
  code: |
    const route = useMemo(
      () => planRoute(stops),
      [stops],
    );
