term: Lazy initializer
definition: >-
  A function passed to `useState` in place of the initial value. React calls it when the component
  mounts and skips it on later renders.
codeExample:
  language: tsx
  code: |
    const [maze] = useState(createMaze);
