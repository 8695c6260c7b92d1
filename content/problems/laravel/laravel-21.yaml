level: intermediate
frameworkArea: Eloquent
topic: maintainability
title: Add overdue and reminder scopes to invoices
description: >-
  An invoice is overdue when it still has a balance more than 3 days after its due date, and we then
  remind the customer every 7 days. This adds what the daily reminder job needs from the model,
  using the indexed `due_on` and `reminded_on` columns, both cast to dates.
verdictSummary: >-
  Each rule is written once with a named number, and the model changes nothing but its own row. The
  dates match the description, and the closure keeps `orWhere` from bypassing the overdue check.
files:
  - path: app/Models/Invoice.php
    contextLineCount: 1
    diff: |
      @@
       <?php

       namespace App\Models;

       use Illuminate\Database\Eloquent\Builder;
       use Illuminate\Database\Eloquent\Factories\HasFactory;
       use Illuminate\Database\Eloquent\Model;

       class Invoice extends Model
       {
           use HasFactory;
      +
      +    private const GRACE_DAYS = 3;
      +    private const REMINDER_INTERVAL_DAYS = 7;
      +
      +    public function scopeOverdue(
      +        Builder $query,
      +    ): void {
      +        $cutoff = today()
      +            ->subDays(self::GRACE_DAYS);
      +
      +        $query->where('balance_cents', '>', 0)
      +            ->where('due_on', '<', $cutoff);
      +    }
      +
      +    public function scopeNeedsReminder(
      +        Builder $query,
      +    ): void {
      +        $cutoff = today()
      +            ->subDays(self::REMINDER_INTERVAL_DAYS);
      +
      +        $query->overdue()->where(
      +            fn (Builder $group) => $group
      +                ->whereNull('reminded_on')
      +                ->orWhere('reminded_on', '<=', $cutoff),
      +        );
      +    }
      +
      +    public function markReminded(): void
      +    {
      +        $this->reminded_on = today();
      +        $this->save();
      +    }

           protected function casts(): array
           {
               return ['due_on' => 'date', 'reminded_on' => 'date'];
           }
       }
issues: []
safeLines:
  - lineSelector: "'balance_cents', '>', 0"
    reason: A balance above 0 plainly means that money is owed, so this is no magic number and a constant would add nothing.
  - lineSelector: 'subDays(self::REMINDER_INTERVAL_DAYS)'
    reason: Both scopes call `subDays()`, but the grace period and the reminder interval are separate rules that can change independently.
  - lineSelector: '$this->save()'
    reason: Saving its own row is a model's job, and `markReminded()` touches no request, session or response.
glossaryIds: [query-scope, magic-number, single-responsibility]
