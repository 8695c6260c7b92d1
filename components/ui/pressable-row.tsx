import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/create-styles-hook';

interface PressableRowProps {
  accessibilityLabel: string;
  onPress: () => void;
  disabled?: boolean;
  children: ReactNode;
}

export function PressableRow({ accessibilityLabel, ...props }: PressableRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: SPACING.gap,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
