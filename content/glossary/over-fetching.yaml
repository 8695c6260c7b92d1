term: Over-fetching
definition: >-
  Loading more rows or fields than the code uses. The result is right, but the extra data costs time
  and memory, and the cost grows with the data.
