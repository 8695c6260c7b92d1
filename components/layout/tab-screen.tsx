import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';

import { Screen } from './screen';
import { SpacedRow } from './spaced-row';
import { Text } from '../ui/text';

interface TabScreenProps {
  title: string;
  headerRight?: ReactNode;
  /** Controls that stay under the title while the content scrolls. */
  controls?: ReactNode;
  children: ReactNode;
}

export function TabScreen({ title, headerRight, controls, children }: TabScreenProps): ReactNode {
  return (
    <Screen>
      <View style={styles.header}>
        <SpacedRow>
          <Text variant="display" role="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {title}
          </Text>
          {headerRight}
        </SpacedRow>
        {controls}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: SPACING.gap,
  },
});
