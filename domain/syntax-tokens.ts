export const TOKEN_KINDS = [
  'plain',
  'keyword',
  'string',
  'function',
  'type',
  'variable',
  'constant',
  'comment',
] as const;
export type TokenKind = (typeof TOKEN_KINDS)[number];

export interface SyntaxToken {
  kind: TokenKind;
  text: string;
}

/**
 * Encodes one line as space-separated `kindIndex:length` pairs, such as `1:6 0:3`.
 * A line's tokens then cost one string check at launch and are decoded only when it renders.
 */
export function encodeSyntaxTokens(tokens: SyntaxToken[]): string {
  return tokens.map(({ kind, text }) => `${TOKEN_KINDS.indexOf(kind)}:${text.length}`).join(' ');
}

/** Splits `text` by the encoded pairs in `syntax`. Text that no pair covers is plain. */
export function decodeSyntaxTokens(text: string, syntax: string): SyntaxToken[] {
  const tokens: SyntaxToken[] = [];
  let startIndex = 0;
  for (const [, kindIndex, length] of syntax.matchAll(/(\d+):(\d+)/g)) {
    const endIndex = startIndex + Number(length);
    const kind = TOKEN_KINDS[Number(kindIndex)] ?? 'plain';
    tokens.push({ kind, text: text.slice(startIndex, endIndex) });
    startIndex = endIndex;
  }
  if (startIndex < text.length) {
    tokens.push({ kind: 'plain', text: text.slice(startIndex) });
  }
  return tokens;
}

export function removeLeadingCharacters(
  tokens: SyntaxToken[],
  characterCount: number,
): SyntaxToken[] {
  const [firstToken, ...otherTokens] = tokens;
  if (!firstToken) return [];
  if (firstToken.text.length <= characterCount) {
    return removeLeadingCharacters(otherTokens, characterCount - firstToken.text.length);
  }
  return [{ ...firstToken, text: firstToken.text.slice(characterCount) }, ...otherTokens];
}
