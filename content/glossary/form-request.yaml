term: Form request
definition: >-
  A Laravel class that checks a request before the controller method runs. `authorize()` decides
  whether the user may act, and `rules()` says what valid input looks like.
codeExample:
  language: php
  code: |
    function store(PetRequest $request) {
        Pet::create($request->validated());
    }
