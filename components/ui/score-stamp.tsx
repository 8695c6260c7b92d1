import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import type { Tint } from '@/constants/colors';
import { ANIMATION_DURATION_MS, RADIUS } from '@/constants/layout';
import { useTheme } from '@/providers/theme-provider';

import { Text } from './text';

export interface ScoreStampProps {
  score: number;
  maxScore: number;
  label: string;
  tint: Tint;
}

/** A graphic with a fixed text size. The text beside it explains the score at any font scale. */
export function ScoreStamp({ score, maxScore, label, tint }: ScoreStampProps): ReactNode {
  const { colors } = useTheme();
  const animationProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: animationProgress.get(),
    transform: [
      { scale: interpolate(animationProgress.get(), [0, 1], [1.4, 1]) },
      { rotate: '-8deg' },
    ],
  }));

  useEffect(() => {
    animationProgress.set(withSpring(1, { duration: ANIMATION_DURATION_MS, dampingRatio: 0.6 }));
  }, [animationProgress]);

  const ringColors = { borderColor: colors[tint], backgroundColor: colors[`${tint}Background`] };
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`${label}, ${score} of ${maxScore}`}
      style={[styles.outerRing, ringColors, animatedStyle]}
    >
      <View style={[styles.innerRing, ringColors]}>
        <Text variant="display" color={tint} allowFontScaling={false}>
          {score}/{maxScore}
        </Text>
        <Text variant="overline" color={tint} allowFontScaling={false}>
          {label}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  outerRing: { padding: 3, borderRadius: RADIUS.pill, borderWidth: 2 },
  innerRing: {
    minWidth: 94,
    minHeight: 94,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
