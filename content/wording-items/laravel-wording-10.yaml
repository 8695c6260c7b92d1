category: design
snippet:
  language: blade
  code: |
    {{-- The route is named venues.show --}}
    <a href="/venues/{{ $venue->id }}">
        {{ $venue->name }}
    </a>
issueText: >-
  The view keeps its own copy of a path from the routes file.
options:
  - tone: good
    text: >-
      If we change the route's path, this hard-coded link breaks; `route('venues.show', $venue)`
      would follow it.
    note: >-
      One sentence covers the copied path, when it fails and what replaces it.
  - tone: vague
    text: >-
      There are a few schools of thought on links in views, so it might be good to check that this
      `href` fits the direction we want to take.
    note: >-
      It refers to a direction without saying what that direction is.
  - tone: harsh
    text: >-
      We name our routes for a reason, not that you seem to have noticed. Use `route('venues.show',
      $venue)` before a path change breaks this.
    note: >-
      The aside about not noticing turns a small fix into a complaint about the author.
