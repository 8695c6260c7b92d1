import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/create-styles-hook';

import { Text } from './text';

const LABEL_OVERLAP = 11;

interface FeaturedCardProps extends ViewProps {
  label?: string;
}

/** The outlined card with a hard shadow. It marks what matters most in a section. */
export function FeaturedCard({ label, style, ...props }: FeaturedCardProps): ReactNode {
  const styles = useStyles();
  const hasLabel = label !== undefined;
  return (
    <View>
      {hasLabel && (
        <View style={styles.label}>
          <Text variant="overline" color="onAccent" role="heading">
            {label}
          </Text>
        </View>
      )}
      <View style={[styles.card, hasLabel && styles.labelledCard, style]} {...props} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.gap,
    padding: SPACING.cardPadding,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: `3px 3px 0 ${colors.shadow}`,
  },
  labelledCard: { paddingTop: LABEL_OVERLAP * 2 },
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: SPACING.cardPadding,
    marginBottom: -LABEL_OVERLAP,
    paddingHorizontal: 9,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
