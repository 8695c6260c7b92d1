term: Effect
definition: >-
  Code passed to `useEffect`, which React runs after a render to keep a component in step with
  something outside it, such as a server, a timer or the document.
codeExample:
  language: tsx
  code: |
    useEffect(() => {
      document.title = title;
    }, [title]);
