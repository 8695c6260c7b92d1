import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { DiffFrame } from '@/components/code/diff-frame';
import { DiffView } from '@/components/code/diff-view';
import { SpacedRow } from '@/components/layout/spaced-row';
import { CardSection } from '@/components/ui/card-section';
import { IconButton } from '@/components/ui/icon-button';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { APPEARANCES, MAX_DIFF_FONT_SIZE, MIN_DIFF_FONT_SIZE } from '@/domain/preferences';
import { useContent } from '@/providers/content-context';
import { usePreferences } from '@/providers/preferences-provider';

const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function ReadingSection(): ReactNode {
  const { sampleDiffs } = useContent();
  const { preferences, updatePreferences } = usePreferences();
  const { diffFontSize } = preferences;

  function setDiffFontSize(size: number): void {
    updatePreferences({ diffFontSize: size });
    AccessibilityInfo.announceForAccessibility(`Diff text size ${size}`);
  }

  return (
    <Section title="Reading">
      <RowGroup>
        <CardSection>
          <SpacedRow>
            <Text variant="subheading">Diff text size</Text>
            <SpacedRow>
              <IconButton
                icon="dash"
                label="Smaller diff text"
                isFilled
                disabled={diffFontSize <= MIN_DIFF_FONT_SIZE}
                onPress={() => setDiffFontSize(diffFontSize - 1)}
              />
              <Text variant="heading" style={styles.size}>
                {diffFontSize}
              </Text>
              <IconButton
                icon="plus"
                label="Larger diff text"
                isFilled
                disabled={diffFontSize >= MAX_DIFF_FONT_SIZE}
                onPress={() => setDiffFontSize(diffFontSize + 1)}
              />
            </SpacedRow>
          </SpacedRow>
          <DiffFrame>
            <DiffView lines={sampleDiffs.fontSizePreview} />
          </DiffFrame>
        </CardSection>
        <CardSection>
          <Text variant="subheading">Appearance</Text>
          <SegmentedControl
            accessibilityLabel="Appearance"
            values={APPEARANCES}
            labels={APPEARANCE_LABELS}
            selectedValue={preferences.appearance}
            onSelect={(appearance) => updatePreferences({ appearance })}
          />
        </CardSection>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  size: { minWidth: 24, textAlign: 'center' },
});
