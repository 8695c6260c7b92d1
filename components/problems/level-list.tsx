import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FRAMEWORK_LABELS, LEVEL_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/layout';
import { getLevelProblems } from '@/domain/problem-selection';
import { isProblemLocked } from '@/domain/products';
import { countPassed, formatPassedCount, getProblemStates } from '@/domain/progress';
import { LEVELS, type Framework, type Level } from '@/domain/taxonomy';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useContent } from '@/providers/content-context';
import { useProgress } from '@/providers/progress-provider';
import { usePurchases } from '@/providers/purchases-provider';

import { SpacedRow } from '../layout/spaced-row';
import { Icon } from '../ui/icon';
import { PressableRow } from '../ui/pressable-row';
import { ProgressBar } from '../ui/progress-bar';
import { RowGroup } from '../ui/row-group';
import { Text } from '../ui/text';

function LevelRow({ framework, level }: { framework: Framework; level: Level }): ReactNode {
  const navigation = useStackNavigation();
  const { ownedProductIds } = usePurchases();
  const progress = useProgress();
  const problems = getLevelProblems(useContent().problems, framework, level);

  const states = getProblemStates(progress, problems);
  const isLocked = problems.some((problem) => isProblemLocked(problem, ownedProductIds));
  const name = `${FRAMEWORK_LABELS[framework]} ${LEVEL_LABELS[level]}`;

  return (
    <PressableRow
      accessibilityLabel={`${name}, ${formatPassedCount(states)}${isLocked ? ', locked' : ''}`}
      onPress={() => navigation.push('LevelProblems', { framework, level })}
    >
      <View style={styles.row}>
        <View style={styles.body}>
          <SpacedRow>
            <Text variant="subheading">{LEVEL_LABELS[level]}</Text>
            <Text variant="caption" color="textMuted">
              {countPassed(states)} / {states.length}
            </Text>
          </SpacedRow>
          <ProgressBar states={states} />
        </View>
        <Icon name={isLocked ? 'lock' : 'chevron-right'} />
      </View>
    </PressableRow>
  );
}

export function LevelList({ framework }: { framework: Framework }): ReactNode {
  return (
    <RowGroup>
      {LEVELS.map((level) => (
        <LevelRow key={level} framework={framework} level={level} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  body: { flex: 1 },
});
