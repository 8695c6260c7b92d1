import { Canvas, Circle, Group, Line, Path } from '@shopify/react-native-skia';
import { useEffect, type ReactNode } from 'react';
import { useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/layout';
import { useTheme } from '@/providers/theme-provider';

import type { CategoryAccuracy } from '../hooks/use-stats-screen';
import { createPolygonPath, getAxisPoint, type Point } from '../radar-geometry';

const RING_FRACTIONS = [0.25, 0.5, 0.75, 1];
const ORIGIN: Point = { x: 0, y: 0 };
const DOT_RADIUS = 6;

interface RadarCanvasProps {
  accuracies: CategoryAccuracy[];
  size: number;
}

export function RadarCanvas({ accuracies, size }: RadarCanvasProps): ReactNode {
  const { colors } = useTheme();
  const scale = useSharedValue(0);
  const dataTransform = useDerivedValue(() => [{ scale: scale.get() }]);

  useEffect(() => {
    scale.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [scale]);

  const radius = size / 2 - DOT_RADIUS;
  const getRingPoints = (fraction: number): Point[] =>
    accuracies.map((_, index) => getAxisPoint(index, radius * fraction));
  const dataPoints = accuracies.map((accuracy, index) => ({
    ...accuracy,
    ...getAxisPoint(index, (radius * (accuracy.percentage ?? 0)) / 100),
  }));
  const dataPath = createPolygonPath(dataPoints);

  return (
    <Canvas style={{ width: size, height: size }}>
      <Group transform={[{ translateX: size / 2 }, { translateY: size / 2 }]}>
        <Path path={createPolygonPath(getRingPoints(1))} color={colors.background} />
        <Group style="stroke" strokeWidth={1} color={colors.border}>
          {RING_FRACTIONS.map((fraction) => (
            <Path key={fraction} path={createPolygonPath(getRingPoints(fraction))} />
          ))}
          {getRingPoints(1).map((point, index) => (
            <Line key={index} p1={ORIGIN} p2={point} />
          ))}
        </Group>
        <Group transform={dataTransform}>
          <Path path={dataPath} color={colors.success} opacity={0.2} />
          <Path
            path={dataPath}
            color={colors.success}
            style="stroke"
            strokeWidth={2}
            strokeJoin="round"
          />
          {dataPoints
            .filter(({ percentage }) => percentage !== null)
            .map(({ category, x, y }) => (
              <Group key={category}>
                <Circle cx={x} cy={y} r={DOT_RADIUS} color={colors.surface} />
                <Circle cx={x} cy={y} r={DOT_RADIUS - 2} color={colors[category]} />
              </Group>
            ))}
        </Group>
      </Group>
    </Canvas>
  );
}
