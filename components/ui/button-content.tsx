import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/indicators';
import { DISABLED_OPACITY, RADIUS, SPACING } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useTheme } from '@/providers/theme-provider';

import { Icon } from './icon';
import { Text } from './text';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'danger',
  plain: 'text',
};

export interface ButtonAppearance {
  label: string;
  variant?: ButtonVariant;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  /** Shown in a badge after the label when above 0. */
  count?: number;
  /** Shows a spinner instead of `leadingIcon` and `count`. */
  isBusy?: boolean;
  disabled?: boolean;
}

export function ButtonContent({
  label,
  variant = 'primary',
  leadingIcon,
  trailingIcon,
  count = 0,
  isBusy,
  disabled,
  isPressed,
}: ButtonAppearance & { isPressed: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = disabled ? 'textMuted' : LABEL_COLORS[variant];
  const disabledStyle = variant === 'plain' ? styles.plain : styles.disabled;
  const pressedStyle = variant === 'primary' ? styles.primaryPressed : styles.pressed;

  return (
    <View
      style={[
        styles.button,
        disabled ? disabledStyle : styles[variant],
        disabled && !isBusy && styles.dimmed,
        isPressed && pressedStyle,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {!isBusy && leadingIcon && <Icon name={leadingIcon} size={16} color={labelColor} />}
      <Text
        variant="heading"
        color={labelColor}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={labelColor} />}
      {!isBusy && count > 0 && (
        <View style={styles.count}>
          <Text variant="badge" color="onAccent" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flexGrow: 1,
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.smallGap,
    paddingHorizontal: 10,
    paddingVertical: SPACING.smallGap,
    borderRadius: RADIUS.button,
    borderCurve: 'continuous',
    borderWidth: 1.5,
  },
  primary: {
    backgroundColor: colors.primary,
    borderColor: colors.shadow,
    boxShadow: `2px 2px 0 ${colors.shadow}`,
  },
  secondary: { backgroundColor: colors.surface, borderColor: colors.outline },
  destructive: { backgroundColor: colors.surface, borderColor: colors.border },
  plain: { borderColor: 'transparent' },
  disabled: { backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted },
  dimmed: { opacity: DISABLED_OPACITY },
  primaryPressed: {
    boxShadow: `0 0 0 ${colors.shadow}`,
    transform: [{ translateX: 2 }, { translateY: 2 }],
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  label: { flexShrink: 1, textAlign: 'center' },
  count: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
