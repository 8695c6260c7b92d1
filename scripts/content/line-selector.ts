import type { DiffLine } from '@/domain/content-schema';

import { AuthoringError } from './authoring-error';
import type { LineSelector } from './problem-definition';

/** Returns the lineId of the visible line that `selector` identifies. */
export function resolveLineSelector(lines: DiffLine[], selector: LineSelector): string {
  const text = typeof selector === 'string' ? selector : selector.text;
  const matches = lines.filter((line) => line.text.includes(text));
  const summary = `"${text}" matches ${matches.length} lines`;

  if (typeof selector === 'string') {
    const [match] = matches;
    if (!match || matches.length > 1) throw new AuthoringError(`${summary}, expected 1`);
    return match.lineId;
  }

  const match = matches[selector.occurrence - 1];
  if (!match) throw new AuthoringError(`${summary}, expected at least ${selector.occurrence}`);
  return match.lineId;
}
