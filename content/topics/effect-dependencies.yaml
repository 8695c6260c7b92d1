name: Effect dependencies
tagline: Effects that go stale or loop
icon: sync
category: bug
isCore: true
sortOrder: 4
summary: >-
  An effect with a dependency array runs again only when a listed value changes. List too little and
  it keeps old data; list something that changes on every render and it can loop. A short array is
  fine when the values left out cannot differ between renders.
examplePairs:
  - framework: react
    flawed:
      caption: title misses new scores
      language: tsx
      code: |
        function useScoreTitle(score: number) {
          const { name } = usePlayer();
          useEffect(() => {
            document.title = `${name} ${score}`;
          }, [name]);
        }
    correct:
      caption: title follows both values
      language: tsx
      code: |
        function useScoreTitle(score: number) {
          const { name } = usePlayer();
          useEffect(() => {
            document.title = `${name} ${score}`;
          }, [name, score]);
        }
checklist:
  - Which values that the effect reads can change between renders?
  - Does the effect run again when each of them changes?
  - Can running the effect trigger the effect again?
  - Does the cleanup stop whatever the last run started?
