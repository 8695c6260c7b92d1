term: Error boundary
definition: >-
  A component that shows a fallback when something inside it throws while rendering. In React
  Router, a route's `ErrorBoundary` is also shown when its loader, the function that fetches the
  route's data, throws.
