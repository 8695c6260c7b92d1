import type { ViewStyle } from 'react-native';

export const SPACING = { screenMargin: 20, cardPadding: 16, gap: 12, smallGap: 8 } as const;

export const RADIUS = { sheet: 24, card: 16, button: 14, inset: 10, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.55;
export const ANIMATION_DURATION_MS = 200;

/** Centres a block at MAX_CONTENT_WIDTH on a tablet. */
export const CONTENT_COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
};
