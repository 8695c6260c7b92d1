import { createHighlighter, type ThemedToken } from 'shiki';

import { TOKEN_KINDS, type SyntaxToken, type TokenKind } from '@/domain/syntax-tokens';

import { LANGUAGES, type Tokenizer } from './tokenizer';

const SQL_SCOPES = ['keyword', 'keyword.operator', 'constant', 'storage', 'support', 'comment'];

const TOKEN_SCOPES: Record<TokenKind, string[]> = {
  plain: ['keyword.operator', 'meta.template.expression', 'meta.embedded.line', 'source.php'],
  keyword: [
    'keyword',
    'storage',
    'keyword.operator.new',
    'keyword.operator.expression',
    'support.function.construct',
    'punctuation.definition.template-expression',
  ],
  // The PHP grammar highlights some strings as SQL, which would draw the eye to raw queries.
  string: ['string', 'source.sql', ...SQL_SCOPES.map((scope) => `source.sql ${scope}`)],
  function: ['entity.name.function', 'support.function'],
  type: [
    'entity.name.type',
    'entity.name.tag',
    'entity.other.inherited-class',
    'support.class',
    'support.type',
  ],
  variable: [
    'variable.other.php',
    'variable.language',
    'variable.parameter',
    'entity.other.attribute-name',
  ],
  constant: ['constant', 'support.constant'],
  comment: ['comment'],
};

/** Each `foreground` is a token kind. The app maps kinds to the colours of its current theme. */
const TOKEN_KIND_THEME = {
  name: 'token-kinds',
  fg: 'plain',
  bg: 'plain',
  settings: TOKEN_KINDS.map((kind) => ({
    scope: TOKEN_SCOPES[kind],
    settings: { foreground: kind },
  })),
};

/** Joins neighbours that render alike, because each token is a text node in the app. */
function mergeTokens(themedTokens: ThemedToken[]): SyntaxToken[] {
  const tokens: SyntaxToken[] = [];
  for (const { color, content } of themedTokens) {
    const kind = TOKEN_KINDS.find((candidate) => candidate === color) ?? 'plain';
    const previousToken = tokens.at(-1);
    if (previousToken && (previousToken.kind === kind || content.trim() === '')) {
      previousToken.text += content;
    } else {
      tokens.push({ kind, text: content });
    }
  }
  return tokens;
}

export async function createShikiTokenizer(): Promise<Tokenizer> {
  const highlighter = await createHighlighter({
    langs: [...LANGUAGES],
    themes: [TOKEN_KIND_THEME],
  });
  return (lines, language) =>
    highlighter
      .codeToTokens(lines.join('\n'), {
        lang: language,
        theme: TOKEN_KIND_THEME.name,
        // The default limit leaves the rest of a line untokenized on a busy machine.
        tokenizeTimeLimit: 0,
      })
      .tokens.map(mergeTokens);
}
