import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { FONT_FAMILIES } from '@/constants/typography';
import { createStylesHook } from '@/hooks/create-styles-hook';

import { Text, type TextProps } from './text';

interface ProseProps extends TextProps {
  children: string;
}

/** Renders content text, in which a pair of backticks marks inline code. */
export function Prose({ children, ...props }: ProseProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...props}>
      {children.split('`').map((segment, index) => {
        const isCode = index % 2 === 1;
        if (!isCode) return segment;
        return (
          <NativeText key={index} style={styles.code}>
            {segment}
          </NativeText>
        );
      })}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  code: { fontFamily: FONT_FAMILIES.code, backgroundColor: colors.surfaceMuted },
}));
