term: Promise
definition: >-
  An object that stands for a result which is not ready yet. It either resolves with a value, which
  goes to `then` or `await`, or rejects with an error, which goes to `catch`. `Promise.all` waits
  for several promises together.
codeExample:
  language: tsx
  code: |
    readClipboard()
      .then(showText)
      .catch(showError);
