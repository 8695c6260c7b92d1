import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tint } from '@/constants/colors';
import type { IconName } from '@/constants/indicators';
import { SPACING } from '@/constants/layout';

import { Button, type ButtonAction } from './button';
import { IconTile } from './icon-tile';
import { Text } from './text';

interface EmptyStateProps {
  graphic: ReactNode;
  title: string;
  message: string;
  action?: ButtonAction | null;
  /** Rendered between the message and the action. */
  children?: ReactNode;
}

/** The layout of every empty, finished and error state. It centres itself in the free space. */
export function EmptyState({
  graphic,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {graphic}
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.message}>
        {message}
      </Text>
      {children}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function EmptyStateIcon({ icon, tint }: { icon: IconName; tint: Tint }): ReactNode {
  return <IconTile icon={icon} tint={tint} size={64} />;
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.smallGap,
    paddingVertical: SPACING.cardPadding,
  },
  title: { marginTop: SPACING.smallGap, textAlign: 'center' },
  message: { maxWidth: 300, textAlign: 'center' },
  action: { minWidth: 200, marginTop: SPACING.gap },
});
