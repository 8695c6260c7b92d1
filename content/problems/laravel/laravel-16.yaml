level: intermediate
frameworkArea: Controller
topic: transactions
title: Confirm workshop bookings by email
description: >-
  Our three front desks can now book workshop seats, one per request. A visitor may book several,
  and each is confirmed. `BookingRequest` authorizes staff and requires a name, an email and an
  upcoming workshop. `SendConfirmation` is an existing job on our Redis queue, where `after_commit`
  is off.
verdictSummary: >-
  The seat is checked and taken under a row lock, both writes share one transaction, and the email
  is queued only after the commit. Two desks cannot both book the last seat.
files:
  - path: app/Http/Controllers/Api/BookingController.php
    contextLineCount: 1
    diff: |
      @@
       <?php

       namespace App\Http\Controllers\Api;

       use App\Http\Controllers\Controller;
       use App\Http\Requests\BookingRequest;
       use App\Jobs\SendConfirmation;
       use App\Models\Booking;
       use App\Models\Workshop;
       use Illuminate\Http\Response;
       use Illuminate\Support\Facades\DB;

       class BookingController extends Controller
       {
           public function index()
           {
               return Booking::latest('id')->paginate();
           }

      +    public function store(BookingRequest $request)
      +    {
      +        $input = $request->safe();
      +
      +        DB::transaction(function () use ($input) {
      +            $workshop = Workshop::query()
      +                ->lockForUpdate()
      +                ->findOrFail($input->workshop_id);
      +
      +            abort_if(
      +                $workshop->seats_left <= 0,
      +                Response::HTTP_CONFLICT,
      +                'This workshop is full.',
      +            );
      +
      +            $booking = Booking::create([
      +                'workshop_id' => $workshop->id,
      +                'name' => $input->name,
      +                'email' => $input->email,
      +            ]);
      +
      +            $workshop->decrement('seats_left');
      +
      +            SendConfirmation::dispatch($booking)
      +                ->afterCommit();
      +        });
      +
      +        return response()->noContent();
      +    }

           public function show(Booking $booking)
           {
               return $booking;
           }
       }
issues: []
safeLines:
  - lineSelector: 'SendConfirmation::dispatch'
    reason: The chained `afterCommit()` holds the job until the transaction commits and drops it on a rollback, even with `after_commit` off.
  - lineSelector: 'abort_if('
    reason: '`abort_if` throws an exception, so `DB::transaction` rolls back and releases the lock without a manual `rollBack()`.'
  - lineSelector: "decrement('seats_left')"
    reason: The workshop was read with `lockForUpdate()`, so a second request waits for this commit and then checks the reduced seat count.
glossaryIds: [transaction, row-lock, queued-job]
