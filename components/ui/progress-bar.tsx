import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ProblemState } from '@/domain/progress';
import { createStylesHook } from '@/hooks/create-styles-hook';

/** Above this count, gaps would take more room than the segments. */
const MAX_SPACED_SEGMENT_COUNT = 24;

interface ProgressBarProps {
  states: ProblemState[];
}

/** One segment for each state. Text beside it gives the count, so screen readers skip it. */
export function ProgressBar({ states }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.bar, states.length <= MAX_SPACED_SEGMENT_COUNT && styles.spacedBar]}
    >
      {states.map((state, index) => (
        <View key={index} style={[styles.segment, styles[state]]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { flexDirection: 'row', marginTop: 6 },
  spacedBar: { gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: 3 },
  passed: { backgroundColor: colors.success },
  missed: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.dangerBackground },
  new: { backgroundColor: colors.border },
}));
