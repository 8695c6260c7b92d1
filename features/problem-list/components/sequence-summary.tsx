import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, EmptyStateIcon } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { SequenceSource } from '@/domain/problem-selection';
import { countPassed, formatPassedCount, type ProblemState } from '@/domain/progress';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

const END_TITLES: Record<SequenceSource, string> = {
  level: 'End of this list',
  topic: 'End of this topic',
  bookmarks: 'End of your bookmarks',
  missed: 'End of your weak spots',
  tag: 'End of this list',
};

function getMessage(states: ProblemState[]): string {
  if (states.includes('missed')) return 'What you missed is waiting under Weak spots only.';
  if (states.includes('new')) return 'You passed every problem that you tried here.';
  return 'You passed every problem in it.';
}

interface SequenceSummaryProps {
  source: SequenceSource;
  states: ProblemState[];
}

export function SequenceSummary({ source, states }: SequenceSummaryProps): ReactNode {
  const { goToTab } = useStackNavigation();
  const isComplete = countPassed(states) === states.length;
  return (
    <EmptyState
      graphic={<EmptyStateIcon icon={isComplete ? 'trophy' : 'milestone'} tint="success" />}
      title={END_TITLES[source]}
      message={getMessage(states)}
      action={{ label: 'Back to Home', onPress: () => goToTab('Home') }}
    >
      <View style={styles.progress}>
        <ProgressBar states={states} />
        <Text variant="caption" color="textMuted" style={styles.count}>
          {formatPassedCount(states)}
        </Text>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { width: 240, gap: SPACING.smallGap, marginTop: SPACING.smallGap },
  count: { textAlign: 'center' },
});
