name: Sensitive data
tagline: What the browser gets to see
icon: eye-closed
category: security
isCore: false
sortOrder: 14
summary: >-
  Anything that reaches the browser can be read by the person using it: the bundle, every response
  and everything in storage. Whatever the page passes to another site is out of your control too.
  Secrets, and the checks that depend on them, belong on the server.
examplePairs:
  - framework: react
    flawed:
      caption: the browser gets the PIN
      language: tsx
      code: |
        async function submitPin(pin: string) {
          const locker = await getLocker(id);
          if (pin === locker.pin) {
            await openLocker(id);
          }
        }
    correct:
      caption: the server checks the PIN
      language: tsx
      code: |
        async function submitPin(pin: string) {
          // The API rejects a wrong PIN and
          // limits attempts.
          await openLocker(id, { pin });
        }
checklist:
  - What could someone read here with the developer tools open?
  - Is everyone who receives this data allowed to see all of it?
  - Exactly what leaves for another site, and who gets it?
