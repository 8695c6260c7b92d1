import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, MIN_TOUCH_SIZE, PRESSED_OPACITY, RADIUS } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { createStylesHook } from '@/hooks/create-styles-hook';

import { Text } from './text';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  values,
  labels,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const selectedIndex = values.indexOf(selectedValue);
  const thumbIndex = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: ANIMATION_DURATION_MS }),
  );
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: `${thumbIndex.get() * 100}%` }],
  }));

  function selectValue(value: Value): void {
    void selectionAsync();
    onSelect(value);
  }

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      <Animated.View
        style={[styles.thumbFrame, { width: `${100 / values.length}%` }, thumbPosition]}
      >
        <View style={styles.thumb} />
      </Animated.View>
      {values.map((value) => (
        <Pressable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => selectValue(value)}
          style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
        >
          <Text
            variant="label"
            color={value === selectedValue ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.label}
          >
            {labels[value]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.button,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceMuted,
  },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: THUMB_INSET },
  thumb: {
    flex: 1,
    borderRadius: RADIUS.button - THUMB_INSET,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  label: { fontSize: 15, textAlign: 'center' },
}));
