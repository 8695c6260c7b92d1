import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { SyntaxToken } from '@/domain/syntax-tokens';
import { createStylesHook } from '@/hooks/create-styles-hook';

import { Text, type TextProps } from '../ui/text';

interface SyntaxTextProps extends TextProps {
  tokens: SyntaxToken[];
}

/** Renders one line of code. Diffs and snippets both use it. */
export function SyntaxText({ tokens, ...props }: SyntaxTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text variant="code" {...props}>
      {tokens.map(({ kind, text }, index) => {
        if (kind === 'plain') return text;
        return (
          <NativeText key={index} style={styles[kind]}>
            {text}
          </NativeText>
        );
      })}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  keyword: { color: colors.syntaxKeyword },
  string: { color: colors.syntaxString },
  function: { color: colors.syntaxFunction },
  type: { color: colors.syntaxType },
  variable: { color: colors.syntaxVariable },
  constant: { color: colors.syntaxConstant },
  comment: { color: colors.syntaxComment },
}));
