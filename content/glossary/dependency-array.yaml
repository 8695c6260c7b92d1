term: Dependency array
definition: >-
  The list passed as the last argument of `useEffect`, `useMemo` or `useCallback`. React reruns the
  effect, or renews the value, only when an entry differs from the previous render. It should hold
  the props, state and values computed from them that the code reads.
codeExample:
  language: tsx
  code: |
    useEffect(() => {
      player.setVolume(volume);
    }, [player, volume]);
