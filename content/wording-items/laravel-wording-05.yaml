category: design
snippet:
  language: php
  code: |
    // Also in two other controllers
    $sms = new SmsClient(
        config('services.sms.key'),
    );
issueText: >-
  Three controllers each know how to set up the SMS client.
options:
  - tone: harsh
    text: >-
      Copy, paste, paste. Bind `SmsClient` in a provider and inject it, as we would expect from
      anyone past their first week.
    note: >-
      Sound advice about the container ends in a put-down about experience.
  - tone: good
    text: >-
      Three controllers build `SmsClient`, so one new constructor argument means three edits. Please
      bind it in a service provider and inject it.
    note: >-
      It puts a number on the cost of a change and says where the setup belongs.
  - tone: vague
    text: >-
      This feels a bit coupled, so please see if the architecture could be cleaner.
    note: >-
      "Coupled" and "cleaner" are labels that point to no particular edit.
