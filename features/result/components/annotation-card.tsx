import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconText } from '@/components/ui/icon-text';
import { Prose } from '@/components/ui/prose';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/create-styles-hook';

import type { LineAnnotation } from '../line-annotations';

export function AnnotationCard({ annotation }: { annotation: LineAnnotation }): ReactNode {
  const styles = useStyles();
  const { heading, body, footnote } = annotation;
  return (
    <View style={styles.container}>
      <Card accessible borderTint={heading.tint} style={styles.card}>
        <IconText {...heading} isEmphasized />
        <Prose>{body}</Prose>
        {footnote !== undefined && (
          <Text variant="caption" color="textMuted">
            {footnote}
          </Text>
        )}
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { padding: SPACING.gap, backgroundColor: colors.background },
  card: { gap: 4, padding: SPACING.gap },
}));
