import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Indicator } from '@/constants/indicators';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/providers/theme-provider';

import { Icon } from './icon';
import { Text } from './text';

interface NoticeProps extends Indicator {
  style?: StyleProp<ViewStyle>;
}

/** A message that a screen reader announces when it appears. */
export function Notice({ label, icon, tint, style }: NoticeProps): ReactNode {
  const backgroundColor = useTheme().colors[`${tint}Background`];
  useAnnouncement(label);
  return (
    <View
      accessible
      role="alert"
      aria-label={label}
      style={[styles.notice, { backgroundColor }, style]}
    >
      <Icon name={icon} color={tint} />
      <Text variant="label" color={tint} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: 14,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.button,
    borderCurve: 'continuous',
  },
  label: { flex: 1 },
});
