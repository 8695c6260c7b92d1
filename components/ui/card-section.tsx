import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

/** A padded, static child of a `RowGroup`. */
export function CardSection({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  section: {
    gap: SPACING.smallGap,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: SPACING.gap,
  },
});
