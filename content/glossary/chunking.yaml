term: Chunking
definition: >-
  Working through a large result in small batches, with one query for each, so that only one batch
  is in memory at a time. On a query, `chunk()` finds the next batch by skipping a number of rows,
  called the offset, and `chunkById()` by starting after the last id.
codeExample:
  language: php
  code: |
    Photo::chunkById(200, $resizePhotos);
