level: intermediate
frameworkArea: Eloquent
topic: sql-injection
title: Rank suppliers by lead time
description: >-
  Buyers can now rank our 300 suppliers by lead time, with those that have not quoted one (null
  days) at the end, and hide any with too little stock. `SupplierRequest` checks the buyer's role
  and requires `units` as a positive integer and `sort` as `fastest` or `slowest`.
verdictSummary: >-
  No request text reaches the three raw clauses. The unit count is bound, the direction is one of
  two literals, and the rest is fixed SQL.
files:
  - path: app/Http/Controllers/SupplierController.php
    contextLineCount: 1
    diff: |
      @@
       <?php

       namespace App\Http\Controllers;

       use App\Http\Requests\SupplierRequest;
       use App\Models\Supplier;

       class SupplierController extends Controller
       {
           public function index(SupplierRequest $request)
           {
               return Supplier::select('id', 'name')
      +            ->canSupply($request->integer('units'))
      +            ->rankByLeadTime($request->input('sort'))
                   ->orderBy('id')
      =            ->paginate()
      =            ->withQueryString();
           }

           public function show(Supplier $supplier)
           {
               return $supplier->toResource();
           }
       }
  - path: app/Models/Supplier.php
    contextLineCount: 1
    diff: |
      @@
       <?php

       namespace App\Models;

       use Illuminate\Database\Eloquent\Builder;
       use Illuminate\Database\Eloquent\Model;
       use Illuminate\Database\Eloquent\Relations\HasMany;

       class Supplier extends Model
       {
           public function contacts(): HasMany
           {
               return $this->hasMany(Contact::class);
           }
      +
      +    public function scopeCanSupply(
      +        Builder $query,
      +        int $unitCount,
      +    ): void {
      +        $query->whereRaw(
      +            'pallet_count * pallet_size >= ?',
      +            [$unitCount],
      +        );
      +    }
      +
      +    public function scopeRankByLeadTime(
      +        Builder $query,
      +        string $sort,
      +    ): void {
      +        $order = match ($sort) {
      +            'slowest' => 'desc',
      +            default => 'asc',
      +        };
      +
      +        $query->selectRaw(
      +            'prep_days + ship_days as lead_days',
      +        )->orderByRaw(
      +            "lead_days is null, lead_days $order",
      +        );
      +    }

           protected function casts(): array
           {
               return ['quoted_at' => 'datetime'];
           }
       }
issues: []
safeLines:
  - lineSelector: 'lead_days $order'
    reason: >-
      `$order` is interpolated, but the `match` above can only make it `asc` or `desc`, whatever
      the request sends.
  - lineSelector: 'pallet_size >= ?'
    reason: The requested unit count replaces the `?` as a bound parameter, so it never becomes SQL text.
  - lineSelector: 'as lead_days'
    reason: This raw expression is a fixed string with no variable in it, so no user can change it.
glossaryIds: [sql-injection, bound-parameter, allow-list]
