import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

import { DoubleTapGuard } from './double-tap-guard';
import { Screen } from './screen';
import { ScreenFooter } from './screen-footer';
import { ScrollInsetContext } from './scroll-inset-context';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';

interface StackScreenProps {
  title: string;
  /** Replaces the Back button. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function StackScreen({
  title,
  headerLeft,
  headerRight,
  footer,
  children,
}: StackScreenProps): ReactNode {
  const { goBack } = useStackNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <DoubleTapGuard>
        <View style={styles.header}>
          <View style={styles.left}>
            {headerLeft ?? <IconButton icon="chevron-left" label="Back" onPress={goBack} />}
          </View>
          <Text variant="heading" role="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {title}
          </Text>
          <View style={styles.right}>{headerRight}</View>
        </View>
        <ScrollInsetContext value={footer ? 0 : bottom}>{children}</ScrollInsetContext>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </DoubleTapGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.smallGap,
  },
  left: { flex: 1, alignItems: 'flex-start' },
  right: { flex: 1, alignItems: 'flex-end' },
});
