import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from '@/components/ui/button';
import { FeaturedCard } from '@/components/ui/featured-card';
import { Text } from '@/components/ui/text';

interface ActionCardProps {
  label: string;
  title: string;
  subtitle: string;
  action: ButtonAction;
}

export function ActionCard({ label, title, subtitle, action }: ActionCardProps): ReactNode {
  return (
    <FeaturedCard label={label}>
      <View style={styles.text}>
        <Text variant="title">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
      <Button {...action} trailingIcon="arrow-right" />
    </FeaturedCard>
  );
}

const styles = StyleSheet.create({
  text: { gap: 4 },
});
