import type { SyntaxToken } from '@/domain/syntax-tokens';

import { AuthoringError } from './authoring-error';

export const LANGUAGES = ['php', 'blade', 'tsx'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the tokens of each line of one source file. */
export type Tokenizer = (lines: string[], language: Language) => SyntaxToken[][];

/** For callers that need a problem's text but no colours. */
export const tokenizeAsPlainText: Tokenizer = (lines) =>
  lines.map((text) => [{ kind: 'plain', text }]);

export function getLanguage(path: string): Language {
  if (path.endsWith('.blade.php')) return 'blade';
  if (path.endsWith('.php')) return 'php';
  if (/\.tsx?$/.test(path)) return 'tsx';
  throw new AuthoringError(`path "${path}" must end in .php, .ts or .tsx`);
}
