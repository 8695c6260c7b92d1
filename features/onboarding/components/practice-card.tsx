import { selectionAsync } from 'expo-haptics';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { DiffView } from '@/components/code/diff-view';
import { FeaturedCard } from '@/components/ui/featured-card';
import { IconText } from '@/components/ui/icon-text';
import type { Indicator } from '@/constants/indicators';
import { SPACING } from '@/constants/layout';
import type { DiffLine } from '@/domain/content-schema';
import { useContent } from '@/providers/content-context';

/** The unescaped echo in the onboarding diff of content/sample-diffs.yaml. */
const ISSUE_LINE_ID = 'L3';

function getFeedback(pressedLineId: string | null): Indicator {
  if (pressedLineId === null) {
    return { label: 'Anyone can write a post. No score yet.', icon: 'light-bulb', tint: 'neutral' };
  }
  if (pressedLineId === ISSUE_LINE_ID) {
    return {
      label: 'That’s it. This prints user input unescaped.',
      icon: 'check-circle-fill',
      tint: 'success',
    };
  }
  return { label: 'That line is fine. Try another.', icon: 'shield-check', tint: 'neutral' };
}

export function PracticeCard(): ReactNode {
  const { sampleDiffs } = useContent();
  const [pressedLineId, setPressedLineId] = useState<string | null>(null);

  function selectLine({ lineId }: DiffLine): void {
    void selectionAsync();
    setPressedLineId(lineId);
    AccessibilityInfo.announceForAccessibility(getFeedback(lineId).label);
  }

  return (
    <FeaturedCard label="Try it: tap the risky line" style={styles.card}>
      <DiffView
        lines={sampleDiffs.onboarding}
        markers={pressedLineId === ISSUE_LINE_ID ? { [ISSUE_LINE_ID]: 'security' } : undefined}
        onPressLine={selectLine}
      />
      <View style={styles.feedback}>
        <IconText {...getFeedback(pressedLineId)} />
      </View>
    </FeaturedCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.smallGap, paddingHorizontal: 0, paddingBottom: SPACING.gap },
  feedback: { paddingHorizontal: SPACING.cardPadding },
});
