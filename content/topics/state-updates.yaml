name: State updates
tagline: Changes that React can see
icon: versions
category: bug
isCore: false
sortOrder: 10
summary: >-
  Each render sees a fixed snapshot of state, and React notices a change by comparing the old value
  with the new one. Objects and arrays are compared by identity, not by content. Editing one in
  place can leave the screen showing one thing while the data says another.
examplePairs:
  - framework: react
    flawed:
      caption: edits state in place
      language: tsx
      code: |
        const [pen, setPen] = useState(RED_PEN);

        function changeColor(color: string) {
          pen.color = color;
        }
    correct:
      caption: sets a new object
      language: tsx
      code: |
        const [pen, setPen] = useState(RED_PEN);

        function changeColor(color: string) {
          setPen((old) => ({ ...old, color }));
        }
checklist:
  - Is the value being changed the one that React holds?
  - Does each update start from the latest state?
  - Is anything stored that could be calculated during render?
