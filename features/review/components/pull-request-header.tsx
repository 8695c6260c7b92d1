import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Prose } from '@/components/ui/prose';
import { Text } from '@/components/ui/text';
import { FRAMEWORK_LABELS, LEVEL_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/layout';
import type { Problem } from '@/domain/content-schema';

/** Leaves out the topic and the issue count, which would hint at the verdict. */
export function PullRequestHeader({ problem }: { problem: Problem }): ReactNode {
  const { framework, level, frameworkArea, title, description } = problem;
  return (
    <View style={styles.header}>
      <Text variant="overline" color="textMuted">
        {FRAMEWORK_LABELS[framework]} · {LEVEL_LABELS[level]} · {frameworkArea}
      </Text>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Prose color="textMuted">{description}</Prose>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4, paddingHorizontal: SPACING.screenMargin },
});
