import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';

import { ScoreStamp, type ScoreStampProps } from './score-stamp';
import { Text } from './text';

interface ScoreSummaryProps extends ScoreStampProps {
  title: string;
  message: string;
}

/** A score stamp beside its explanation. A screen reader announces both. */
export function ScoreSummary({ title, message, ...stamp }: ScoreSummaryProps): ReactNode {
  useAnnouncement(`${stamp.label}, ${stamp.score} of ${stamp.maxScore}. ${title}. ${message}`);
  return (
    <View style={styles.summary}>
      <ScoreStamp {...stamp} />
      <View style={styles.text}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.cardPadding, paddingTop: 2 },
  text: { flex: 1, gap: 2 },
});
