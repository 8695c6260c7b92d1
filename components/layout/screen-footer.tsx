import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/create-styles-hook';

export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: SPACING.gap,
  },
}));
