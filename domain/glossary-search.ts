import type { GlossaryTerm } from './content-schema';
import { removeBackticks } from './format';

/** Returns the terms whose name contains `query`, then those whose definition does. */
export function searchGlossary(terms: GlossaryTerm[], query: string): GlossaryTerm[] {
  const normalizedQuery = query.trim().toLowerCase();
  const containsQuery = (text: string): boolean => text.toLowerCase().includes(normalizedQuery);

  const nameMatches = terms.filter(({ term }) => containsQuery(term));
  const definitionMatches = terms.filter(
    ({ term, definition }) => !containsQuery(term) && containsQuery(removeBackticks(definition)),
  );
  return [...nameMatches, ...definitionMatches];
}
