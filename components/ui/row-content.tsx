import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

import { Text } from './text';

export interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Rendered under the subtitle. */
  children?: ReactNode;
}

export function RowContent({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  children,
}: RowContentProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.body}>
        <Text variant="subheading" color={titleColor}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  body: { flex: 1 },
});
