import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { getPercentage, type Ratio } from '@/domain/statistics';

interface StatTileProps {
  label: string;
  ratio: Ratio;
  format: 'fraction' | 'percentage';
}

export function StatTile({ label, ratio, format }: StatTileProps): ReactNode {
  const hasData = ratio.total > 0;
  const value =
    format === 'fraction' ? `${ratio.count} of ${ratio.total}` : `${getPercentage(ratio)}%`;
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${hasData ? value : 'none yet'}`}
      style={styles.tile}
    >
      <Text variant="title" color={hasData ? 'text' : 'textMuted'}>
        {hasData ? value : '–'}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: SPACING.gap, paddingRight: 6 },
});
