import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { ScreenFooter } from '@/components/layout/screen-footer';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { RowContent } from '@/components/ui/row-content';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { usePreferences } from '@/providers/preferences-provider';

import { PracticeCard } from '../components/practice-card';

export function OnboardingScreen(): ReactNode {
  const { updatePreferences } = usePreferences();
  return (
    <Screen>
      <ScreenScrollView>
        <View style={styles.heading}>
          <Text variant="overline" color="textMuted">
            Second Look
          </Text>
          <Text variant="hero" role="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            See what seniors see in a pull request
          </Text>
        </View>
        <PracticeCard />
        <View style={styles.rules}>
          <RowContent
            title="Flag a line, name the category"
            subtitle="2 points for both, 1 for the line alone"
            leading={<IconTile icon="code-review" tint="security" />}
          />
          <RowContent
            title="Don’t flag everything"
            subtitle="Each false flag costs a point"
            leading={<IconTile icon="no-entry" tint="danger" />}
          />
          <RowContent
            title="Some pull requests are fine"
            subtitle="Then the right answer is Approve"
            leading={<IconTile icon="check" tint="success" />}
          />
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label="Start reviewing"
          onPress={() => updatePreferences({ hasCompletedOnboarding: true })}
        />
        <Text variant="caption" color="textMuted" style={styles.footnote}>
          No account. Works offline.
        </Text>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.smallGap, paddingTop: 28, paddingBottom: 4 },
  rules: { gap: SPACING.cardPadding, paddingTop: SPACING.gap },
  footnote: { textAlign: 'center' },
});
