import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/create-styles-hook';

import { Button, type ButtonAction } from '../ui/button';
import { Text } from '../ui/text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  /** The destructive choice. */
  confirm: ButtonAction;
  /** The safe choice, which Android back also takes. */
  cancel: ButtonAction;
}

/** Visible while mounted. */
export function ConfirmDialog({ title, message, confirm, cancel }: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={animationType}
      onRequestClose={cancel.onPress}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.container} bounces={false}>
        <View onAccessibilityEscape={cancel.onPress} style={styles.dialog}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
          <View style={styles.actions}>
            <Button {...confirm} variant="destructive" style={styles.action} />
            <Button {...cancel} style={styles.action} />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: 64,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: SPACING.smallGap,
    padding: 22,
    borderRadius: RADIUS.sheet,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap, marginTop: SPACING.gap },
  action: { flexGrow: 1 },
}));
