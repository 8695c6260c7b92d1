level: intermediate
frameworkArea: Controller
topic: transactions
title: Create a team at sign-up
description: >-
  This opens sign-up to the public. Each new user starts with a team, since the dashboard and every
  page after it need one. The form posts `name`, `email` and `password`, and `SignUpRequest`
  validates all three. The route is for guests and is rate limited.
verdictSummary: >-
  Anyone can sign up as an admin by sending one extra field. When saving the team fails, the account
  is created anyway and cannot open any page.
files:
  - path: app/Http/Controllers/SignUpController.php
    contextLineCount: 1
    diff: |
      @@
       <?php

       namespace App\Http\Controllers;

       use App\Http\Requests\SignUpRequest;
       use App\Models\Team;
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
      +        $user = new User($request->all());
      +        $team = new Team(['name' => 'My team']);
      +
      +        DB::transaction(function () use ($user, $team) {
      +            $user->save();
      +
      +            try {
      +                $user->ownedTeams()->save($team);
      +            } catch (QueryException $exception) {
      +                Log::error($exception);
      +            }
      +        });
      +
      +        return to_route('login');
      +    }

           public function showTerms()
           {
               return view('auth.terms');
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
      =
      =    public function ownedTeams(): HasMany
      =    {
      =        return $this->hasMany(Team::class);
      =    }
       }
issues:
  - id: catch-prevents-rollback
    category: bug
    tag: Transactions
    lineSelectors:
      - 'catch (QueryException'
      - 'Log::error'
      - 'try {'
      - '->save($team)'
      - 'DB::transaction'
    title: The user is committed even when the team fails
    explanation: >-
      `DB::transaction` rolls back only when an exception leaves its closure. If the team insert
      fails, say on a lock timeout, the `catch` logs the error and the closure ends normally, so the
      user is committed with no team. That person signs in to a broken dashboard, and their email address
      is now taken.
    detectionHint: A `catch` inside a transaction closure that does not throw again.
    reviewComment: >-
      Catching the exception here lets the transaction commit a user without a team. Let's remove the
      `try` and `catch`, so that both writes roll back and Laravel logs the error itself.
    glossaryIds: [transaction, rollback]
    fix:
      - path: app/Http/Controllers/SignUpController.php
        diff: |
          @@
          -use Illuminate\Database\QueryException;
           use Illuminate\Support\Facades\DB;
          -use Illuminate\Support\Facades\Log;
          @@
          -
          -            try {
          -                $user->ownedTeams()->save($team);
          -            } catch (QueryException $exception) {
          -                Log::error($exception);
          -            }
          +            $user->ownedTeams()->save($team);
  - id: admin-flag-assignable
    category: security
    tag: Mass assignment
    lineSelectors:
      - '$request->all()'
      - '$user->save()'
      - '$guarded = []'
      - "'is_admin'"
    title: A visitor can sign up as an admin
    explanation: >-
      Validation checks the three expected fields, but `$request->all()` still returns everything that
      was posted. With `$guarded = []`, the model accepts any column from that array. A visitor who
      adds `is_admin=1` to the form data gets an admin account.
    detectionHint: '`$request->all()` passed to a model, even when a form request has validated the input.'
    reviewComment: >-
      `all()` includes fields that were never validated, so posting `is_admin=1` creates an admin.
      Please use `validated()` here, and list the assignable columns in `$fillable`.
    glossaryIds: [mass-assignment, form-request]
    fix:
      - path: app/Http/Controllers/SignUpController.php
        diff: |
          @@
          -        $user = new User($request->all());
          +        $user = new User($request->validated());
      - path: app/Models/User.php
        diff: |
          @@
          -    protected $guarded = [];
          +    protected $fillable = [
          +        'name',
          +        'email',
          +        'password',
          +    ];
safeLines:
  - lineSelector: "'password' => 'hashed'"
    reason: The `hashed` cast hashes the password when it is assigned, so the controller needs no `Hash::make`.
