import type { ReactNode } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/create-styles-hook';
import { useVisibleToast } from '@/providers/toast-provider';

import { Notice } from '../ui/notice';

/** Appears at the top, away from the buttons of a footer or sheet. Touches pass through it. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const toast = useVisibleToast();
  const { top } = useSafeAreaInsets();
  if (!toast) return null;

  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      style={[styles.container, { top }]}
    >
      <Notice {...toast} style={styles.toast} />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    ...CONTENT_COLUMN,
    position: 'absolute',
    paddingHorizontal: SPACING.gap,
    paddingTop: 4,
    pointerEvents: 'none',
  },
  toast: { borderWidth: 1.5, borderColor: colors.outline, boxShadow: `2px 2px 0 ${colors.shadow}` },
}));
