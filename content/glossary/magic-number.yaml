term: Magic number
definition: >-
  A bare number whose meaning the reader has to guess or look up. A named constant or an enum case
  says what it stands for. A number that explains itself, such as the 0 in `count > 0`, is not one.
