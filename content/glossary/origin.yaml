term: Origin
definition: >-
  The scheme, host and port of a URL, such as `https://shop.example`. Browsers let pages with the
  same origin read each other's content and storage, and keep different origins apart.
