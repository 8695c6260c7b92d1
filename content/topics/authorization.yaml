name: Authorization
tagline: Whose record is this?
icon: key
category: security
isCore: false
sortOrder: 6
summary: >-
  Signing in proves who someone is; authorization decides what they may do with a given record.
  Anyone can edit the ID in a URL, so without a check on the server one user can read or change
  another's data.
examplePairs:
  - framework: laravel
    flawed:
      caption: deletes anyone's alarm
      language: php
      code: |
        public function destroy(Alarm $alarm)
        {
            $alarm->delete();

            return response()->noContent();
        }
    correct:
      caption: asks the policy first
      language: php
      code: |
        public function destroy(Alarm $alarm)
        {
            Gate::authorize('delete', $alarm);
            $alarm->delete();

            return response()->noContent();
        }
checklist:
  - Who is meant to be able to do this?
  - What happens when someone else sends the same request?
  - Does the route, form request or controller already check it?
