term: Accessor
definition: >-
  A method on an Eloquent model that supplies the value of an attribute. Callers read it like a
  column, so they cannot see how much work it does.
codeExample:
  language: php
  code: |
    // Read as $room->area
    public function getAreaAttribute() {
        return $this->width * $this->depth;
    }
