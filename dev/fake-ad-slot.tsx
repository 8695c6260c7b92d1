import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/layout';
import type { AdSlot } from '@/data/ad-slot';
import { createStylesHook } from '@/hooks/create-styles-hook';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { DevOptions } from './dev-options';

function PlaceholderBanner(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="complementary" aria-label="Advertisement" style={styles.banner}>
      <View style={styles.content}>
        <IconTile icon="megaphone" tint="primary" />
        <View style={styles.text}>
          <Text variant="label">Sample sponsor</Text>
          <Text variant="caption" color="textMuted">
            A real banner would appear here
          </Text>
        </View>
        <View style={styles.badge}>
          <Text variant="badge" color="textMuted">
            Ad
          </Text>
        </View>
      </View>
    </View>
  );
}

export class FakeAdSlot implements AdSlot {
  private readonly mode: DevOptions['ads'];

  constructor(mode: DevOptions['ads']) {
    this.mode = mode;
  }

  async loadBanner(): Promise<ReactElement | null> {
    return this.mode === 'banner' ? <PlaceholderBanner /> : null;
  }
}

const useStyles = createStylesHook((colors) => ({
  banner: { backgroundColor: colors.surfaceMuted },
  content: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: SPACING.smallGap,
  },
  text: { flex: 1 },
  badge: {
    paddingHorizontal: SPACING.smallGap,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
