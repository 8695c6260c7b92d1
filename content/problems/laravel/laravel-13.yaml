level: intermediate
frameworkArea: Controller
topic: sql-injection
title: Add sorting and a price range to the catalog
description: >-
  Shoppers can now sort the public catalog of about 1,200 products by name, price or popularity, and
  narrow it by price. `CatalogRequest` fills in a default for each missing parameter and checks the
  types: the prices are numbers, lowest first, and the rest is text.
verdictSummary: >-
  Any visitor can add their own SQL to the catalog query through `direction`, and the price limits
  have names that say nothing about them.
files:
  - path: app/Http/Controllers/CatalogController.php
    contextLineCount: 2
    diff: |
      @@
       <?php

       namespace App\Http\Controllers;

       use App\Http\Requests\CatalogRequest;
       use App\Models\Product;

       class CatalogController extends Controller
       {
           public function index(CatalogRequest $request)
           {
      +        $x1 = $request->validated('min_price');
      +        $tmp = $request->validated('max_price');
      +        $sort = $request->validated('sort');
      +        $direction = $request
      +            ->validated('direction');
      +
      +        $sortSql = match ($sort) {
      +            'price' => 'price',
      +            'popularity' => '(sales + likes)',
      +            default => 'name',
      +        };
      +
               $products = Product::published()
      -            ->orderBy('name')
      +            ->whereBetween('price', [$x1, $tmp])
      +            ->orderByRaw($sortSql.' '.$direction)
                   ->orderBy('id')
      -            ->paginate();
      +            ->paginate()
      +            ->withQueryString();

               return view('catalog.index', [
      =            'products' => $products,
      =        ]);
      =    }

           public function show(string $slug)
           {
               return view('catalog.show', [
                   'product' => Product::published()
                       ->where('slug', $slug)
                       ->firstOrFail(),
               ]);
           }
       }
issues:
  - id: direction-in-raw-sql
    category: security
    tag: SQL injection
    lineSelectors: ['orderByRaw', '$direction = ', "validated('direction')", 'function index']
    title: The sort direction runs as SQL
    explanation: >-
      The `match` limits what is sorted, but `direction` only has to be a string, and `orderByRaw`
      adds it to the query unchanged. A visitor can send `asc, (select ...)` to sort products of the
      same price by a subquery on the `users` table. Their order then answers one yes-or-no question
      per request, which is enough to read a password hash.
    detectionHint: >-
      Raw SQL built from several variables. Trace each one back to the request, even when the first
      turns out to be safe.
    reviewComment: >-
      `direction` can be any string and is concatenated into `orderByRaw`, so a visitor can append a
      subquery. A keyword can't be bound, so let's map it to `asc` or `desc` the way `sort` is
      mapped.
    glossaryIds: [sql-injection, allow-list, bound-parameter]
    fix:
      - path: app/Http/Controllers/CatalogController.php
        diff: |
          @@
          -        $direction = $request
          -            ->validated('direction');
          +        $direction = match ($request->validated('direction')) {
          +            'desc' => 'desc',
          +            default => 'asc',
          +        };
  - id: unclear-price-names
    category: readability
    tag: Unclear name
    lineSelectors: ['$x1 = ', '$tmp = ', 'whereBetween']
    title: The price limits have meaningless names
    explanation: >-
      `$x1` and `$tmp` hold the lowest and the highest price, but neither name says so. Someone
      reading `[$x1, $tmp]` has to go back to the assignments to check the order, and `$tmp` even
      suggests a value that is safe to overwrite.
    detectionHint: Variables such as `$tmp` or `$x1`, whose names would fit any value.
    reviewComment: >-
      I had to trace `$x1` and `$tmp` to learn which limit is which. `$minPrice` and `$maxPrice`
      would make the `whereBetween` clear on its own.
    glossaryIds: [descriptive-name]
    fix:
      - path: app/Http/Controllers/CatalogController.php
        diff: |
          @@
          -        $x1 = $request->validated('min_price');
          -        $tmp = $request->validated('max_price');
          +        $minPrice = $request->validated('min_price');
          +        $maxPrice = $request->validated('max_price');
          @@
          -            ->whereBetween('price', [$x1, $tmp])
          +            ->whereBetween('price', [$minPrice, $maxPrice])
safeLines:
  - lineSelector: '$sortSql = match'
    reason: The request's `sort` only chooses among three fixed strings, so its own text never reaches the SQL.
glossaryIds: [allow-list]
