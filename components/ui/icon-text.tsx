import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Indicator } from '@/constants/indicators';
import { SPACING } from '@/constants/layout';

import { Icon } from './icon';
import { Prose } from './prose';

interface IconTextProps extends Indicator {
  /** Sets the text in the tint and a heavier weight. */
  isEmphasized?: boolean;
}

/** Text with an icon beside its first line. */
export function IconText({ label, icon, tint, isEmphasized }: IconTextProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={tint} />
      </View>
      <Prose
        variant={isEmphasized ? 'label' : 'body'}
        color={isEmphasized ? tint : 'text'}
        style={styles.label}
      >
        {label}
      </Prose>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.smallGap },
  icon: { paddingTop: 2.5 },
  label: { flex: 1 },
});
