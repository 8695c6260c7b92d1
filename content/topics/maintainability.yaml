name: Maintainability
tagline: Code the next person can change
icon: tools
category: design
isCore: false
sortOrder: 9
summary: >-
  Code can work today and still invite the next bug. A readability issue makes the reader guess, and
  a local edit fixes it. A design issue keeps a rule in two places or in the wrong layer, and the
  fix moves it.
examplePairs:
  - framework: laravel
    flawed:
      caption: one rule in two places
      language: php
      code: |
        // RentalController
        abort_unless($driver->age >= 21, 403);

        // DriverResource
        $canRent = $driver->age >= 21;
    correct:
      caption: one rule with a name
      language: php
      code: |
        // RentalController
        abort_unless($driver->canRent(), 403);

        // DriverResource
        $canRent = $driver->canRent();
  - framework: react
    flawed:
      caption: the reader has to guess
      language: tsx
      code: |
        const f = useFlight();

        return <p>{f[0]} to {f[1]}</p>;
    correct:
      caption: the names explain it
      language: tsx
      code: |
        const { origin, destination } =
          useFlight();

        return <p>{origin} to {destination}</p>;
checklist:
  - Could a new teammate follow this in one read?
  - If this rule changes, how many files have to change?
  - Does this code know about things outside its own job?
  - Is there a real cost here, or only a style I would not pick?
