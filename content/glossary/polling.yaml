term: Polling
definition: >-
  Asking a server for new data at a fixed interval. The alternative is a connection that stays open,
  such as a WebSocket, over which the server sends changes as they happen.
