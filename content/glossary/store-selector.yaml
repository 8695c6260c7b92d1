term: Store selector
definition: >-
  A function passed to a store's hook that picks the value a component needs. A store update then
  renders the component only when that value has changed.
codeExample:
  language: tsx
  code: |
    const volume = usePlayer(
      (state) => state.volume,
    );
