import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Tint } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useTheme } from '@/providers/theme-provider';

interface CardProps extends ViewProps {
  borderTint?: Tint;
  isPressed?: boolean;
}

export function Card({ borderTint, isPressed, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const borderColor = useTheme().colors[borderTint ?? 'border'];
  return (
    <View style={[styles.card, { borderColor }, isPressed && styles.pressed, style]} {...props} />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.smallGap,
    padding: SPACING.cardPadding,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
