import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpacedRow } from '@/components/layout/spaced-row';
import { Text } from '@/components/ui/text';

interface ListHeadingProps {
  title: string;
  countLabel: string;
  children: ReactNode;
}

export function ListHeading({ title, countLabel, children }: ListHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <SpacedRow>
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {countLabel}
        </Text>
      </SpacedRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4, marginBottom: 4 },
});
