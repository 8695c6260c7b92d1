import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/indicators';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createStylesHook } from '@/hooks/create-styles-hook';

import { Icon } from './icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isFilled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  isFilled,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isFilled && styles.filled,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={isFilled ? 18 : 22} color={color} />
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  filled: { backgroundColor: colors.surfaceMuted },
  pressed: { backgroundColor: colors.border },
  disabled: { opacity: DISABLED_OPACITY },
}));
