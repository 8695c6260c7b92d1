import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import type { Indicator } from '@/constants/indicators';

interface ShortcutCardProps extends Indicator {
  subtitle: string;
  onPress: () => void;
  disabled: boolean;
}

export function ShortcutCard({
  label,
  icon,
  tint,
  subtitle,
  onPress,
  disabled,
}: ShortcutCardProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${subtitle}`}
      disabled={disabled}
      onPress={onPress}
      style={styles.pressable}
    >
      {({ pressed }) => (
        <Card isPressed={pressed} style={[styles.card, disabled && styles.disabledCard]}>
          <IconTile icon={icon} tint={disabled ? 'neutral' : tint} />
          <View>
            <Text variant="heading" color={disabled ? 'textMuted' : 'text'}>
              {label}
            </Text>
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          </View>
        </Card>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressable: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 14 },
  disabledCard: { backgroundColor: 'transparent' },
});
