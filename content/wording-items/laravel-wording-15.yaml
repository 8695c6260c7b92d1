category: design
snippet:
  language: blade
  code: |
    @php
        $fine = $loan->days_late
            * $loan->daily_fine;
    @endphp
    <td>{{ Number::currency($fine) }}</td>
issueText: >-
  The rule for library fines lives in a view.
options:
  - tone: vague
    text: >-
      I wonder whether this `@php` block fully respects separation of concerns. It works, of course,
      but we might want to reflect on the bigger picture at some point.
    note: >-
      It cites a principle but gives no consequence and no destination for the code.
  - tone: harsh
    text: >-
      Business logic in a template? I have not seen PHP this amateur since 2005.
    note: >-
      It ridicules the work and leaves out where the rule should go.
  - tone: good
    text: >-
      With the fine calculated in the view, we would have to copy the rule to charge it. Can it move
      to a `calculateFine()` method on `Loan`?
    note: >-
      It names the duplication that would follow and a specific home for the rule.
