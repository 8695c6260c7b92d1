term: Ref
definition: >-
  A way to hold a value outside React's rendering, most often a DOM element. Give an element a `ref`
  prop and React hands your object or callback the real element.
codeExample:
  language: tsx
  code: |
    const videoRef = useRef(null);
    <video ref={videoRef} />
