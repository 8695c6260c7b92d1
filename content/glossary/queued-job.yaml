term: Queued job
definition: >-
  Work that a request dispatches to a queue instead of doing it itself. A separate process called a
  worker, with its own database connection, picks up the job and runs it.
codeExample:
  language: php
  code: |
    ResizePhoto::dispatch($photo);
