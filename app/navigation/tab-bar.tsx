import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/indicators';
import { CONTENT_COLUMN, RADIUS } from '@/constants/layout';
import type { TabParamList } from '@/constants/routes';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/hooks/create-styles-hook';

const TABS: { name: keyof TabParamList; icon: IconName }[] = [
  { name: 'Home', icon: 'home' },
  { name: 'Library', icon: 'book' },
  { name: 'Stats', icon: 'graph' },
  { name: 'Settings', icon: 'gear' },
];

/** iOS has no trait for the tab role, so VoiceOver would announce none. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Replaces the library's bar, whose fixed height clips large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  function selectTab(name: keyof TabParamList): void {
    void selectionAsync();
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Pressable
              key={name}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => selectTab(name)}
              style={styles.tab}
            >
              {({ pressed }) => (
                <>
                  <View
                    collapsable={false}
                    style={[
                      styles.pill,
                      pressed && styles.pressedPill,
                      isSelected && styles.selectedPill,
                    ]}
                  >
                    <Icon name={icon} size={20} color={color} />
                  </View>
                  <Text
                    variant="badge"
                    color={color}
                    maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                  >
                    {name}
                  </Text>
                </>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  pill: { paddingHorizontal: 18, paddingVertical: 5, borderRadius: RADIUS.pill },
  pressedPill: { backgroundColor: colors.surfaceMuted },
  selectedPill: { backgroundColor: colors.primaryBackground },
}));
