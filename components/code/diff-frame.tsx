import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { createStylesHook } from '@/hooks/create-styles-hook';

/** Gives rounded corners and a border to a diff that sits inside the screen margins. */
export function DiffFrame({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={styles.frame}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.inset,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
