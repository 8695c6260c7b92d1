import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Indicator } from '@/constants/indicators';
import { RADIUS } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/providers/theme-provider';

import { Icon } from './icon';
import { Text } from './text';

export function Badge({ label, icon, tint }: Indicator): ReactNode {
  const backgroundColor = useTheme().colors[`${tint}Background`];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={12} color={tint} />
      <Text
        variant="badge"
        color={tint}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
  label: { fontVariant: ['tabular-nums'] },
});
