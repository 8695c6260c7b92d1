level: intermediate
frameworkArea: Controller
topic: transactions
title: Send a receipt after checkout
description: >-
  Checkout now emails a receipt. So that it can list the fee that the cart page quotes, we also fill
  the existing `shipping_fee` column; the amount charged stays the same. `CheckoutRequest`
  authorizes and validates the cart. `SendReceipt` is an existing job on our Redis queue, where
  `after_commit` is off.
verdictSummary: >-
  Some buyers get no receipt, because the job can start before their order is committed. The
  shipping rule also exists twice, so the next change to it can make the cart and the order disagree.
files:
  - path: app/Http/Controllers/CheckoutController.php
    contextLineCount: 2
    diff: |
      @@
       <?php

       namespace App\Http\Controllers;

       use App\Http\Requests\CheckoutRequest;
       use App\Jobs\SendReceipt;
       use App\Models\Order;
       use App\Pricing\ShippingFee;
       use Illuminate\Support\Facades\DB;

       class CheckoutController extends Controller
       {
           public function store(CheckoutRequest $request)
           {
      =        $cart = $request->user()->cart;
      =
               DB::transaction(function () use ($cart) {
                   $order = Order::makeFromCart($cart);
      +            $order->shipping_fee =
      +                $cart->total < ShippingFee::FREE_FROM
      +                    ? ShippingFee::FLAT : 0;
                   $order->save();
                   $cart->moveItemsTo($order);

      +            SendReceipt::dispatch($order);
      +
                   $order->reserveStock();
               });
      =
      =        return to_route('checkout.thanks');
           }
       }
  - path: app/Jobs/SendReceipt.php
    diff: |
      @@
       <?php

       namespace App\Jobs;

       use App\Mail\Receipt;
       use App\Models\Order;
       use Illuminate\Contracts\Queue\ShouldQueue;
       use Illuminate\Foundation\Queue\Queueable;
       use Illuminate\Support\Facades\Mail;

      =class SendReceipt implements ShouldQueue
      ={
      =    use Queueable;
      =
      =    public function __construct(
      =        public Order $order,
      =    ) {}
      =
      =    public function handle(): void
      =    {
      =        Mail::to($this->order->email)
      =            ->send(new Receipt($this->order));
      =    }
      =}
  - path: app/Pricing/ShippingFee.php
    diff: |
      @@
       <?php

       namespace App\Pricing;

       class ShippingFee
       {
           public const FLAT = 495;

           public const FREE_FROM = 5000;

      =    public static function calculate(int $total): int
      =    {
      =        return $total < self::FREE_FROM ? self::FLAT : 0;
      =    }
       }
issues:
  - id: job-dispatched-before-commit
    category: bug
    tag: Transactions
    lineSelectors:
      - 'SendReceipt::dispatch'
      - 'DB::transaction'
      - 'reserveStock()'
      - 'implements ShouldQueue'
      - 'public Order $order'
    title: The receipt job can run before the order is committed
    explanation: >-
      The job reaches Redis at once, but other connections cannot see the new order until the
      transaction commits. If `reserveStock()` takes 200 ms, a worker can pick up the job in that
      time, look up the order by its id and fail, so the buyer gets no receipt. If the transaction
      rolls back instead, the job is still queued for an order that will never exist.
    detectionHint: A job, mail or notification queued inside a transaction with nothing that delays it until the commit.
    reviewComment: >-
      `SendReceipt` is queued while the transaction is open, so a fast worker won't find the order
      and the job fails. Chaining `afterCommit()` would hold it until the order is committed.
    glossaryIds: [queued-job, transaction, rollback]
    fix:
      - path: app/Http/Controllers/CheckoutController.php
        diff: |
          @@
          -            SendReceipt::dispatch($order);
          +            SendReceipt::dispatch($order)
          +                ->afterCommit();
  - id: shipping-rule-duplicated
    category: design
    tag: Duplicated logic
    lineSelectors:
      - 'ShippingFee::FREE_FROM'
      - '$order->shipping_fee ='
      - 'ShippingFee::FLAT'
      - 'function calculate'
      - 'self::FREE_FROM'
    title: The shipping rule is written a second time
    explanation: >-
      The controller repeats the condition in `ShippingFee::calculate()`. Sharing the constants keeps
      the amounts equal today, but the rule itself now has two copies. If someone adds a half-price
      tier from $30 to `calculate()`, the cart page will quote the new fee while orders keep the old
      one.
    detectionHint: A calculation built from another class's constants, when that class already has a method for it.
    reviewComment: >-
      This is the same rule as `ShippingFee::calculate()`, so a pricing change would have to be made
      in both. Could you call that method here?
    glossaryIds: [single-source-of-truth]
    fix:
      - path: app/Http/Controllers/CheckoutController.php
        diff: |
          @@
          -                $cart->total < ShippingFee::FREE_FROM
          -                    ? ShippingFee::FLAT : 0;
          +                ShippingFee::calculate($cart->total);
safeLines:
  - lineSelector: '->send(new Receipt'
    reason: '`send()` waits for the mail server, but it runs in a queue worker, so the buyer does not wait.'
