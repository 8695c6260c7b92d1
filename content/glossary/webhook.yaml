term: Webhook
definition: >-
  A URL in your app that another service calls to report that something has happened, such as a
  completed payment.
