term: Policy
definition: >-
  A Laravel class that holds the authorization rules for one model, with a method for each action,
  such as `view` or `delete`. It protects an action only when a route, request or controller calls
  it.
