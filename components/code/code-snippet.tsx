import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import type { CodeLine } from '@/domain/content-schema';
import { getCommonIndentWidth } from '@/domain/diff';
import { decodeSyntaxTokens, removeLeadingCharacters } from '@/domain/syntax-tokens';
import { createStylesHook } from '@/hooks/create-styles-hook';

import { SyntaxText } from './syntax-text';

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
        lines.map(({ text, syntax }, index) => (
          <SyntaxText
            key={index}
            tokens={removeLeadingCharacters(decodeSyntaxTokens(text, syntax), indentWidth)}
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
