name: Async requests
tagline: Responses that fail or arrive late
icon: arrow-switch
category: bug
isCore: false
sortOrder: 11
summary: >-
  On a developer's machine, requests succeed quickly and in order. For real users they fail, stall
  and overlap. Code that assumes otherwise shows the wrong data, reports a success that never
  happened or keeps people waiting.
examplePairs:
  - framework: react
    flawed:
      caption: done before it finishes
      language: tsx
      code: |
        setStatus('uploading');
        try {
          uploadResume(file);
          setStatus('done');
        } catch {
          setStatus('failed');
        }
    correct:
      caption: waits for the outcome
      language: tsx
      code: |
        setStatus('uploading');
        try {
          await uploadResume(file);
          setStatus('done');
        } catch {
          setStatus('failed');
        }
checklist:
  - In which ways can this fail, and what does the user see for each?
  - What if the user moves on before the response arrives?
  - Does each step wait for what it needs, and only for that?
