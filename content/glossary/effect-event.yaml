term: Effect Event
definition: >-
  A function made with `useEffectEvent` and called from an effect. It always sees the latest props
  and state, and is never listed as a dependency.
codeExample:
  language: tsx
  code: |
    const onDone = useEffectEvent(() => {
      playChime(volume);
    });
