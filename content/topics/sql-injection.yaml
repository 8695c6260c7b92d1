name: SQL injection
tagline: Input that rewrites the query
icon: database
category: security
isCore: true
sortOrder: 2
summary: >-
  When a user's text is pasted into SQL, the database reads it as part of the command, and a crafted
  value can expose or change other data. Raw SQL alone is not the issue. It is safe when the code
  writes all of the SQL text and the user's values travel separately, as bindings.
examplePairs:
  - framework: laravel
    flawed:
      caption: input inside the SQL
      language: php
      code: |
        $genus = $request->validated('genus');
        $plantCount = DB::scalar(
            "select count(*) from plants
             where genus = '$genus'",
        );
    correct:
      caption: input as a binding
      language: php
      code: |
        $genus = $request->validated('genus');
        $plantCount = DB::scalar(
            'select count(*) from plants
             where genus = ?',
            [$genus],
        );
checklist:
  - Is a variable part of the SQL text, or passed as a binding?
  - Traced to its source, is its text chosen by a user or by the code?
  - Could a value that contains SQL still pass validation?
