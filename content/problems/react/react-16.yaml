level: intermediate
frameworkArea: API calls
topic: async-requests
title: Add live product search
description: >-
  The storefront now searches our hosted index as shoppers type, leaving the old results up
  meanwhile. I reused the import job's URL and key, which can search, write and delete. `search`
  takes 0.1 to 2 seconds and always resolves, to the top 20 matches (best sellers for empty text) or
  an error. `ResultGrid` renders either, and a spinner for null.
verdictSummary: >-
  A slow response can replace newer results with matches for text that the shopper has already
  changed. Any visitor can also copy a key that deletes products from the search index.
files:
  - path: src/search/searchIndex.ts
    diff: |
      @@
      +import { connectIndex } from './client';
      +
      +export const searchIndex = connectIndex({
      +  indexName: 'products',
      +  baseUrl: import.meta.env.VITE_SEARCH_URL,
      +  apiKey: import.meta.env.VITE_SEARCH_KEY,
      +});
  - path: src/search/ProductBrowser.tsx
    contextLineCount: 1
    diff: |
      @@
      +import { useEffect, useState } from 'react';
      +import { useDebounced } from '../hooks';
      +import { SearchField } from '../ui';
       import { CategoryNav } from './CategoryNav';
      +import type { SearchResult } from './client';
      +import { searchIndex } from './searchIndex';
      +import { ResultGrid } from './ResultGrid';

       export function ProductBrowser() {
      +  const [text, setText] = useState('');
      +  const [result, setResult] =
      +    useState<SearchResult | null>(null);
      +  const query = useDebounced(text.trim());
      +
      +  useEffect(() => {
      +    searchIndex.search(query).then(setResult);
      +  }, [query]);
      +
         return (
      =    <main>
             <CategoryNav />
      +      <SearchField
      +        label="Search products"
      +        value={text}
      +        onValueChange={setText}
      +      />
      +      <ResultGrid result={result} />
           </main>
      =  );
      =}
issues:
  - id: out-of-order-search-responses
    category: bug
    tag: Race condition
    lineSelectors:
      - '.then(setResult)'
      - 'useEffect(() => {'
      - '}, [query]);'
      - 'const query = useDebounced'
    title: A slow response replaces newer results
    explanation: >-
      Every response calls `setResult`, so the one that arrives last wins, even if it was sent first.
      A shopper types "lamp", pauses, then adds "shade". If the first search takes 2 seconds and the
      second 0.1, the grid ends up showing lamps under the text "lampshade". Debouncing sends fewer
      requests, but does nothing about those already sent.
    detectionHint: An effect that stores a response but returns no cleanup to abort or ignore it.
    reviewComment: >-
      Responses can arrive out of order, so an older search can overwrite the current one. Could the
      effect return a cleanup that sets an `ignore` flag, and skip `setResult` once it is set?
    glossaryIds: [race-condition, effect-cleanup, debounce]
    fix:
      - path: src/search/ProductBrowser.tsx
        diff: |
          @@
          -    searchIndex.search(query).then(setResult);
          +    let ignore = false;
          +    searchIndex.search(query).then((response) => {
          +      if (!ignore) setResult(response);
          +    });
          +    return () => {
          +      ignore = true;
          +    };
  - id: write-key-in-bundle
    category: security
    tag: Data exposure
    lineSelectors: ['VITE_SEARCH_KEY', 'export const searchIndex']
    title: A key that can delete products ships to visitors
    explanation: >-
      Vite writes the value of each `VITE_` variable that the code reads into the JavaScript that
      every visitor downloads. The import job deletes products with this same key, so anyone who
      copies it from the browser's developer tools can empty the search index. The browser may only
      hold a key that is limited to searching, and a key that has already shipped must be revoked.
    detectionHint: A `VITE_` variable holding a key that can do more than any visitor should.
    reviewComment: >-
      `VITE_SEARCH_KEY` ends up in the public bundle, and it has write access to the index. Let's
      issue a search-only key for the storefront and keep the import's key on the server.
    glossaryIds: [client-bundle, data-exposure]
    fix:
      - path: src/search/searchIndex.ts
        diff: |
          @@
          -  apiKey: import.meta.env.VITE_SEARCH_KEY,
          +  // Public key with search permission only.
          +  apiKey: import.meta.env.VITE_READ_ONLY_KEY,
safeLines:
  - lineSelector: 'VITE_SEARCH_URL'
    reason: The service's address is public too, but it is no secret and grants no access by itself.
  - lineSelector: 'onValueChange={setText}'
    reason: Each keystroke updates only `text`, and a request waits until the debounced `query` changes.
