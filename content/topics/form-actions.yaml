name: Form actions
tagline: What a submit really sends
icon: paper-airplane
category: bug
isCore: false
sortOrder: 13
summary: >-
  In React 19, a form's `action` can be a function that receives the submitted fields as `FormData`.
  The browser's rules decide what submits the form and which fields are sent. A form can look right
  on screen and still send too little, send twice or lose what was typed.
examplePairs:
  - framework: react
    flawed:
      caption: the cabin is never sent
      language: tsx
      code: |
        <form action={checkIn}>
          <label htmlFor="cabin">Cabin</label>
          <input id="cabin" name="cabin"
            value={cabin} disabled />
          <button>Check in</button>
        </form>
    correct:
      caption: locked, but still sent
      language: tsx
      code: |
        <form action={checkIn}>
          <label htmlFor="cabin">Cabin</label>
          <input id="cabin" name="cabin"
            value={cabin} readOnly />
          <button>Check in</button>
        </form>
checklist:
  - Does the form send every value that the Action reads?
  - What can trigger a submit?
  - What can the user do while the Action is running?
  - What is left on screen after a failed submit?
