import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/constants/indicators';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createStylesHook } from '@/hooks/create-styles-hook';

import { Icon } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the chip one choice of a radio group. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      {({ pressed }) => (
        <View style={[styles.chip, pressed && styles.pressed, isSelected && styles.selected]}>
          {icon && <Icon name={icon} size={15} color={color} />}
          <Text variant="label" color={color} style={styles.label}>
            {label}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: 4,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
