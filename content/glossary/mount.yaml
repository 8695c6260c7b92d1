term: Mount
definition: >-
  A component mounts when React first adds it to the page, and unmounts when React removes it. New
  props render a mounted component again, but do not mount it again, so it keeps its state.
