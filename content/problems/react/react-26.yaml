level: advanced
frameworkArea: Components
topic: xss
title: Highlight search terms in help articles
description: >-
  Help search results now open in a view that repeats the search term above the article, highlights
  it and counts the matches in a badge. The route keys the view by article and passes the URL's `q`
  as `query`. Our existing `markMatches` wraps literal matches in the visible text in `<mark>`, and
  finds none for the default empty query. Readers can also type a few sentences of feedback, which
  `Feedback` labels, validates and sends.
verdictSummary: >-
  A crafted help link runs JavaScript for whoever opens it. The feedback field loses focus after each
  character, and an article with no matches shows a stray 0.
files:
  - path: src/help/ArticleView.tsx
    diff: |
      @@
      +import { useMemo, useState } from 'react';
      +import { Badge, Feedback, Input } from '../ui';
      +import { highlightBody } from './highlight';
      +import type { ViewProps } from './types';
      +
      +export function ArticleView({
      +  article,
      +  query,
      +}: ViewProps) {
      +  const [note, setNote] = useState('');
      +  const { markup, matchCount } = useMemo(
      +    () => highlightBody(article.html, query),
      +    [article.html, query],
      +  );
      +
      +  const NoteField = () => (
      +    <Input value={note} onValueChange={setNote} />
      +  );
      +
      +  return (
      +    <article>
      +      <h1>{article.title}</h1>
      +      {matchCount && <Badge count={matchCount} />}
      +      <div dangerouslySetInnerHTML={markup} />
      +      <Feedback article={article} note={note}>
      +        <NoteField />
      +      </Feedback>
      +    </article>
      +  );
      +}
  - path: src/help/highlight.ts
    diff: |
      @@
      +import DOMPurify from 'dompurify';
      +import { markMatches } from '../search';
      +
      +export function highlightBody(
      +  html: string,
      +  query: string,
      +) {
      +  const result = markMatches(html, query);
      +  const body = DOMPurify.sanitize(result.html);
      +  const heading = query && `<h2>${query}</h2>`;
      +
      +  return {
      +    markup: { __html: heading + body },
      +    matchCount: result.count,
      +  };
      +}
issues:
  - id: query-added-after-sanitizing
    category: security
    tag: XSS
    lineSelectors:
      - 'const heading'
      - '__html: heading + body'
      - 'DOMPurify.sanitize'
      - 'dangerouslySetInnerHTML'
      - '() => highlightBody'
    title: The search term skips the sanitizer
    explanation: >-
      Only the article goes through DOMPurify. The heading is built from the raw `query` and joined
      on afterward, so the browser parses the search term as HTML. A link that ends in
      `?q=<img src=x onerror=...>` runs its author's code for anyone who opens it.
    detectionHint: Anything that is added to an HTML string after it has been sanitized.
    reviewComment: >-
      `query` comes from the URL and joins the HTML after sanitizing, so a crafted link can run
      code. Rendering the heading in JSX instead would let React escape it.
    glossaryIds: [xss, sanitizing, escaping]
    fix:
      - path: src/help/highlight.ts
        diff: |
          @@
          -  const heading = query && `<h2>${query}</h2>`;
          @@
          -    markup: { __html: heading + body },
          +    markup: { __html: body },
      - path: src/help/ArticleView.tsx
        diff: |
          @@
          +      {query && <h2>{query}</h2>}
                 <div dangerouslySetInnerHTML={markup} />
  - id: nested-field-component
    category: bug
    tag: Component identity
    lineSelectors: ['const NoteField', '<Input value', '<NoteField />']
    title: The feedback field loses focus on each keystroke
    explanation: >-
      Each render of `ArticleView` creates a new `NoteField` function, and React treats a new
      function as a different component. Typing the "t" of "thanks" sets `note`, so React removes
      the input and mounts a fresh one without focus. The other five letters go nowhere unless the
      reader clicks the field again for each.
    detectionHint: A component that is declared inside another component and then used as a JSX tag.
    reviewComment: >-
      `NoteField` is a new component on every render, so the input remounts and drops focus after
      each character. Could we render `Input` directly inside `Feedback`?
    glossaryIds: [remount]
    fix:
      - path: src/help/ArticleView.tsx
        diff: |
          @@
          -  const NoteField = () => (
          -    <Input value={note} onValueChange={setNote} />
          -  );
          -
          @@
          -        <NoteField />
          +        <Input
          +          value={note}
          +          onValueChange={setNote}
          +        />
  - id: zero-match-count-rendered
    category: bug
    tag: Logic error
    lineSelectors: ['{matchCount &&']
    title: An article with no matches shows a stray 0
    explanation: >-
      When its left side is falsy, `&&` returns that value itself. React renders nothing for
      `false`, but it does render numbers. With `matchCount` at 0, the badge is gone and a bare "0"
      appears under the title.
    detectionHint: A count or a `.length` on the left of `&&` in JSX.
    reviewComment: >-
      With no matches this expression is `0`, which React prints under the title. Comparing with
      `matchCount > 0` makes it render nothing.
    glossaryIds: [falsy-value]
    fix:
      - path: src/help/ArticleView.tsx
        diff: |
          @@
          -      {matchCount && <Badge count={matchCount} />}
          +      {matchCount > 0 && (
          +        <Badge count={matchCount} />
          +      )}
safeLines:
  - lineSelector: 'markMatches(html, query)'
    reason: The raw search term goes in here, but the HTML that comes out is sanitized on the next line.
  - lineSelector: '[article.html, query]'
    reason: The calculation reads only these two values, so the whole `article` need not be a dependency.
glossaryIds: [sanitizing, dependency-array]
safeLinesAfterFix: ['dangerouslySetInnerHTML']
