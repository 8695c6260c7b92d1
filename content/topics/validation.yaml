name: Validation and constraints
tagline: Rules that let bad input through
icon: checklist
category: bug
isCore: false
sortOrder: 7
summary: >-
  Request rules decide what gets in, and column definitions decide what can be stored. When either
  one disagrees with the feature, bad values are saved, good ones are refused, or a typo becomes a
  server error.
examplePairs:
  - framework: laravel
    flawed:
      caption: any word passes
      language: php
      code: |
        // The model casts day to Weekday.
        $request->validate([
            'day' => ['required', 'string'],
        ]);
    correct:
      caption: only real days pass
      language: php
      code: |
        // The model casts day to Weekday.
        $request->validate([
            'day' => [
                'required',
                Rule::enum(Weekday::class),
            ],
        ]);
checklist:
  - What is the worst value that passes these rules?
  - Is any value that the feature allows refused?
  - Can the column store everything that the rules accept?
  - What does this migration do to existing rows?
