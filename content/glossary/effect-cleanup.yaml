term: Effect cleanup
definition: >-
  The function that an effect returns. React calls it before the effect runs again and when the
  component unmounts, so that it can stop whatever that run started.
codeExample:
  language: tsx
  code: |
    useEffect(() => {
      camera.start();
      return () => camera.stop();
    }, [camera]);
