term: Mutation
definition: >-
  Changing an existing object or array instead of making a new one. Everything that holds a
  reference to it sees the change, but React is not told about it.
codeExample:
  language: tsx
  code: |
    user.age = 31; // mutates user
    const older = { ...user, age: 32 };
