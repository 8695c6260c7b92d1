import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import type { CodeLine } from '@/domain/content-schema';
import { getCommonIndentWidth } from '@/domain/diff';
import {
  decodeSyntaxTokens,
  removeLeadingCharacters,
  type SyntaxToken,
} from '@/domain/syntax-tokens';
import { createStylesHook } from '@/hooks/create-styles-hook';

import { SyntaxText } from './syntax-text';

/** A zero-width space, the hyphen, a word joiner and `>`: a line wraps before it, never inside. */
const UNBREAKABLE_ARROW = '\u200B-\u2060>';

function getDisplayTokens({ text, syntax }: CodeLine, indentWidth: number): SyntaxToken[] {
  return removeLeadingCharacters(decodeSyntaxTokens(text, syntax), indentWidth).map((token) => ({
    ...token,
    text: token.text.replaceAll('->', UNBREAKABLE_ARROW),
  }));
}

interface CodeSnippetProps {
  lines: CodeLine[];
}

/** Quotes code without a gutter. Common indentation is removed and long lines wrap. */
export function CodeSnippet({ lines }: CodeSnippetProps): ReactNode {
  const styles = useStyles();
  const indentWidth = getCommonIndentWidth(lines);
  const isBlank = lines.every((line) => line.text === '');
  return (
    <View style={styles.snippet}>
      {isBlank ? (
        <SyntaxText tokens={[{ kind: 'comment', text: '(empty line)' }]} />
      ) : (
        lines.map((line, index) => (
          <SyntaxText
            key={index}
            tokens={getDisplayTokens(line, indentWidth)}
            style={styles.line}
          />
        ))
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  snippet: {
    paddingHorizontal: 10,
    paddingVertical: SPACING.smallGap,
    borderRadius: RADIUS.inset,
    backgroundColor: colors.background,
  },
  line: { minHeight: 10 },
}));
