term: Debounce
definition: >-
  To delay an action until its trigger has stopped for a short time. A burst of keystrokes or resize
  events then causes one call instead of many.
