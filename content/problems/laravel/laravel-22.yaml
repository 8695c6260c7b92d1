level: intermediate
frameworkArea: Controller
topic: transactions
title: Create a team at sign-up
description: >-
  This opens sign-up to the public. Each new user gets a team from `createTeam()`, since the
  dashboard needs one. Our existing `reportFailure()` logs an error and returns a retry page. A
  later welcome step asks for a job title and a time zone. Each form request validates its form's
  fields. Sign-up is rate limited, and the welcome step is behind `auth`.
verdictSummary: >-
  When saving the team fails, the account is created anyway and cannot open the dashboard. Any new
  user can also become an admin by sending one extra field.
files:
  - path: app/Http/Controllers/SignUpController.php
    contextLineCount: 1
    diff: |
      @@
       <?php

       namespace App\Http\Controllers;

       use App\Http\Requests\SignUpRequest;
       use App\Http\Requests\WelcomeRequest;
       use App\Models\User;
       use Illuminate\Database\QueryException;
       use Illuminate\Support\Facades\DB;
       use Illuminate\Support\Facades\Log;

       class SignUpController extends Controller
       {
           public function create()
           {
               return view('auth.sign-up');
           }

      +    public function store(SignUpRequest $request)
      +    {
      +        $input = $request->safe()
      +            ->only(['name', 'email', 'password']);
      +
      +        return DB::transaction(function () use ($input) {
      +            try {
      +                User::create($input)->createTeam();
      +            } catch (QueryException $exception) {
      +                return $this->reportFailure($exception);
      +            }
      +
      +            return to_route('login')
      +                ->with('status', 'Account created.');
      +        });
      +    }
      +
      +    public function saveProfile(WelcomeRequest $request)
      +    {
      +        $request->user()->update($request->all());
      +
      +        return to_route('dashboard');
      +    }

           public function showTerms()
           {
               return view('auth.terms');
           }

           private function reportFailure(QueryException $exception)
           {
               Log::error($exception);

               return response()->view('auth.retry', status: 500);
           }
       }
  - path: app/Models/User.php
    diff: |
      @@
       <?php

       namespace App\Models;

       use Illuminate\Database\Eloquent\Relations\HasMany;
       use Illuminate\Foundation\Auth\User as Authenticatable;

       class User extends Authenticatable
       {
           protected $hidden = ['password', 'remember_token'];

      =    protected $guarded = [];
      =
      =    protected function casts(): array
      =    {
      =        return [
      =            'last_seen_at' => 'datetime',
      =            'is_admin' => 'boolean',
      =            'password' => 'hashed',
      =        ];
      =    }

           public function ownedTeams(): HasMany
           {
               return $this->hasMany(Team::class);
           }

           public function createTeam(): Team
           {
               return $this->ownedTeams()->create(['name' => 'My team']);
           }
       }
issues:
  - id: catch-prevents-rollback
    category: bug
    tag: Transactions
    lineSelectors:
      - 'catch (QueryException'
      - '$this->reportFailure'
      - 'try {'
      - 'createTeam()'
      - 'DB::transaction'
    title: The user is committed even when the team fails
    explanation: >-
      `DB::transaction` rolls back only when an exception leaves its closure. If the team insert
      fails, say on a lock timeout, the `catch` returns the retry page and the closure ends
      normally, so the user is committed with no team. That person is asked to try again, but their
      email address now belongs to an account that cannot open the dashboard.
    detectionHint: A `catch` inside a transaction closure that does not throw again.
    reviewComment: >-
      Catching the exception here lets the transaction commit a user without a team. Let's move the
      `try` and `catch` outside `DB::transaction`, so that it rolls back before we show the retry page.
    glossaryIds: [transaction, rollback]
    fix:
      - path: app/Http/Controllers/SignUpController.php
        diff: |
          @@
          -        return DB::transaction(function () use ($input) {
          -            try {
          -                User::create($input)->createTeam();
          -            } catch (QueryException $exception) {
          -                return $this->reportFailure($exception);
          -            }
          -
          -            return to_route('login')
          -                ->with('status', 'Account created.');
          -        });
          +        try {
          +            DB::transaction(function () use ($input) {
          +                User::create($input)->createTeam();
          +            });
          +        } catch (QueryException $exception) {
          +            return $this->reportFailure($exception);
          +        }
          +
          +        return to_route('login')
          +            ->with('status', 'Account created.');
  - id: admin-flag-assignable
    category: security
    tag: Mass assignment
    lineSelectors:
      - '$request->all()'
      - 'function saveProfile'
      - '$guarded = []'
      - "'is_admin'"
    title: A new user can make themselves an admin
    explanation: >-
      Validation checks the job title and the time zone, but `$request->all()` still returns
      everything that was posted. With `$guarded = []`, the model accepts any column from that
      array. Anyone who signs up and adds `is_admin=1` to the welcome form's data becomes an admin.
    detectionHint: '`$request->all()` passed to a model, even when a form request has validated the input.'
    reviewComment: >-
      `all()` includes fields that were never validated, so posting `is_admin=1` makes the user an
      admin. Please use `validated()` here, which returns only the fields that have rules.
    glossaryIds: [mass-assignment, form-request]
    fix:
      - path: app/Http/Controllers/SignUpController.php
        diff: |
          @@
          -        $request->user()->update($request->all());
          +        $request->user()
          +            ->update($request->validated());
safeLines:
  - lineSelector: '$input = '
    reason: '`safe()->only()` returns just these three validated fields, so an extra field in the sign-up form never reaches the model.'
  - lineSelector: "'password' => 'hashed'"
    reason: The `hashed` cast hashes the password when it is assigned, so the controller needs no `Hash::make`.
