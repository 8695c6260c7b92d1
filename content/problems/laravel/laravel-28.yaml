level: advanced
frameworkArea: Eloquent
topic: sql-injection
title: Run saved sales reports
description: >-
  Sales reps can already save a report with a name, a product keyword (`%` and `_` work as
  wildcards) and a period, such as March 1 through March 31. The existing `reports/{report}` route
  now runs one: it totals the sales of matching products (we have 400) and returns the fiscal
  quarter in which the report starts. `starts_on` and `ends_on` are required and cast to immutable
  dates. MySQL keeps the time of each sale in the indexed `sold_at` column, and everything is in
  UTC.
verdictSummary: >-
  A crafted keyword runs as SQL, and every total misses nearly all of the report's last day. The
  fiscal quarter rule also has two copies to keep in step.
files:
  - path: app/Models/SalesReport.php
    contextLineCount: 1
    diff: |
      @@
       <?php

       namespace App\Models;

       use App\Support\Fiscal;
       use Illuminate\Database\Eloquent\Model;
       use Illuminate\Database\Eloquent\Relations\BelongsTo;

       class SalesReport extends Model
       {
           public function owner(): BelongsTo
           {
               return $this->belongsTo(User::class);
           }
      +
      +    public function buildTitle(): string
      +    {
      +        $quarter = $this->starts_on->startOfMonth()
      +            ->subMonths(Fiscal::OFFSET)->quarter;
      +
      +        return "$this->name (Q$quarter)";
      +    }
      +
      +    public function calculateTotalCents(): int
      +    {
      +        $productIds = $this->findProductIds();
      +
      +        return (int) Sale::query()
      +            ->whereIn('product_id', $productIds)
      +            ->whereBetween('sold_at', [
      +                $this->starts_on->toDateString(),
      +                $this->ends_on->toDateString(),
      +            ])
      +            ->sum('amount_cents');
      +    }
      +
      +    private function findProductIds(): array
      +    {
      +        $keyword = str($this->keyword)
      +            ->replace("'", "''");
      +
      +        return Product::query()
      +            ->whereRaw("name like '%$keyword%'")
      +            ->pluck('id')
      +            ->all();
      +    }

           protected function casts(): array
           {
               return [
                   'starts_on' => 'immutable_date',
                   'ends_on' => 'immutable_date',
               ];
           }
       }
  - path: app/Http/Controllers/SalesReportController.php
    contextLineCount: 1
    diff: |
      @@
       <?php

       namespace App\Http\Controllers;

       use App\Models\SalesReport;
       use App\Support\Fiscal;
       use Illuminate\Http\Request;
       use Illuminate\Support\Facades\Gate;

       class SalesReportController extends Controller
       {
           public function index(Request $request)
           {
               return $request->user()->salesReports()->paginate();
           }
      +
      +    public function show(SalesReport $report)
      +    {
      +        Gate::authorize('view', $report);
      +
      +        $totalCents = $report->calculateTotalCents();
      +        $quarter = $report->starts_on->startOfMonth()
      +            ->subMonths(Fiscal::OFFSET)->quarter;
      +
      +        return response()->json([
      +            'title' => $report->buildTitle(),
      +            'fiscal_quarter' => $quarter,
      +            'total_cents' => $totalCents,
      +        ]);
      +    }

           public function destroy(SalesReport $report)
           {
               Gate::authorize('delete', $report);

               $report->delete();

               return response()->noContent();
           }
       }
issues:
  - id: saved-keyword-in-raw-sql
    category: security
    tag: SQL injection
    lineSelectors:
      - 'whereRaw'
      - '$this->keyword'
      - '->replace('
      - 'Product::query()'
      - 'function findProductIds'
    title: The saved keyword becomes part of the SQL
    explanation: >-
      The keyword comes from your own database, but a user typed it, and storing it did not make it
      safe. Doubling quotes is not enough, because MySQL also lets a backslash escape one: a keyword
      that starts with `\' or` still ends the SQL string and can attach a subquery on any table. By
      watching whether the total drops to 0, a rep can read a password hash one character at a time.
    detectionHint: A model attribute inside raw SQL, even one escaped by hand. Ask who wrote that value in the first place.
    reviewComment: >-
      `keyword` is user text, and a backslash gets around the doubled quotes, so a saved report can
      run its own SQL. Please use `whereLike`, which binds the pattern.
    glossaryIds: [second-order-injection, sql-injection, bound-parameter]
    fix:
      - path: app/Models/SalesReport.php
        diff: |
          @@
          -        $keyword = str($this->keyword)
          -            ->replace("'", "''");
          -
                   return Product::query()
          -            ->whereRaw("name like '%$keyword%'")
          +            ->whereLike('name', "%$this->keyword%")
  - id: last-day-excluded
    category: bug
    tag: Logic error
    lineSelectors: ['ends_on->toDateString', 'whereBetween', 'starts_on->toDateString']
    title: Sales on the last day are left out
    explanation: >-
      `toDateString()` gives a date with no time, and when MySQL compares it with the time of a
      sale, it means midnight at the start of that day. For a report that ends on March 31, the
      range stops at 00:00:00 on March 31. A sale at 9:15 that morning is missing from the total,
      and no error reveals it.
    detectionHint: A date with no time as the upper limit for a column that stores times.
    reviewComment: >-
      The range ends as the last day begins, so the total drops that day's sales. Could the upper
      limit be `$this->ends_on->endOfDay()`?
    glossaryIds: [inclusive-range]
    fix:
      - path: app/Models/SalesReport.php
        diff: |
          @@
          -                $this->starts_on->toDateString(),
          -                $this->ends_on->toDateString(),
          +                $this->starts_on->startOfDay(),
          +                $this->ends_on->endOfDay(),
  - id: duplicated-fiscal-quarter
    category: design
    tag: Duplicated logic
    lineSelectors:
      - '$quarter = $report'
      - { text: 'subMonths', occurrence: 2 }
      - '$quarter = $this'
      - { text: 'subMonths', occurrence: 1 }
      - 'function buildTitle'
    title: The fiscal quarter is calculated in two places
    explanation: >-
      The model and the controller each work out the fiscal quarter with the same steps, so today they
      agree. If finance decides that a report belongs to the quarter in which it ends and only one
      copy is changed, the same response says Q1 in `title` and 2 in `fiscal_quarter`.
    detectionHint: The same calculation added to two files in one pull request.
    reviewComment: >-
      The controller repeats the quarter calculation in `buildTitle()`, so the two can drift apart.
      How about one `getFiscalQuarter()` on the model that both call?
    glossaryIds: [single-source-of-truth]
    fix:
      - path: app/Models/SalesReport.php
        diff: |
          @@
          -    public function buildTitle(): string
          -    {
          -        $quarter = $this->starts_on->startOfMonth()
          -            ->subMonths(Fiscal::OFFSET)->quarter;
          +    public function getFiscalQuarter(): int
          +    {
          +        return $this->starts_on->startOfMonth()
          +            ->subMonths(Fiscal::OFFSET)->quarter;
          +    }
          +
          +    public function buildTitle(): string
          +    {
          +        $quarter = $this->getFiscalQuarter();
      - path: app/Http/Controllers/SalesReportController.php
        diff: |
          @@
          -        $quarter = $report->starts_on->startOfMonth()
          -            ->subMonths(Fiscal::OFFSET)->quarter;
          +        $quarter = $report->getFiscalQuarter();
safeLines:
  - lineSelector: 'whereIn'
    reason: '`whereIn` binds each ID, and an empty list matches no rows, so a keyword with no products totals 0.'
  - lineSelector: '(Q$quarter)'
    reason: The report's name is user text too, but this string goes into a JSON response and never into SQL.
glossaryIds: [bound-parameter]
