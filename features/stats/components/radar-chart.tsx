import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Deferred } from '@/components/layout/deferred';
import { Text } from '@/components/ui/text';
import { CATEGORY_INDICATORS } from '@/constants/indicators';
import { SPACING } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';

import { RadarCanvas } from './radar-canvas';
import type { CategoryAccuracy } from '../hooks/use-stats-screen';

const MAX_CANVAS_SIZE = 260;
const LABEL_WIDTH = 80;

function formatAccuracy({ category, percentage }: CategoryAccuracy): string {
  const value = percentage === null ? 'not attempted' : `${percentage}%`;
  return `${CATEGORY_INDICATORS[category].label} ${value}`;
}

function AxisLabel({ category, percentage }: CategoryAccuracy): ReactNode {
  const color = percentage === null ? 'textMuted' : category;
  return (
    <>
      <Text variant="badge" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {CATEGORY_INDICATORS[category].label}
      </Text>
      <Text
        variant={percentage === null ? 'body' : 'heading'}
        color={color}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {percentage ?? 0}%
      </Text>
    </>
  );
}

export function RadarChart({ accuracies }: { accuracies: CategoryAccuracy[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const labelWidth = LABEL_WIDTH * Math.min(fontScale, COMPACT_MAX_FONT_SCALE);
  const canvasSize = Math.min(MAX_CANVAS_SIZE, width - 2 * (SPACING.screenMargin + labelWidth + 4));
  // A canvas can be blank after a tab switch (Shopify/react-native-skia#2718), so it is mounted on
  // each focus.
  const isFocused = useIsFocused();

  const [top, right, bottomRight, bottomLeft, left] = accuracies.map((accuracy) => (
    <View key={accuracy.category} style={[styles.label, { width: labelWidth }]}>
      <AxisLabel {...accuracy} />
    </View>
  ));
  // The side axes end 35 % down the canvas, and the bottom axes 10 % above its lower edge.
  const sideLabelOffset = { marginTop: canvasSize * 0.35 - 24 };
  const bottomRowLayout = { marginTop: -canvasSize * 0.07, gap: canvasSize * 0.25 };

  return (
    <View
      accessible
      role="img"
      aria-label={`Accuracy by category: ${accuracies.map(formatAccuracy).join(', ')}`}
      style={styles.chart}
    >
      {top}
      <View style={styles.row}>
        <View style={sideLabelOffset}>{left}</View>
        <View style={[styles.canvas, { width: canvasSize, height: canvasSize }]}>
          {isFocused && (
            <Deferred>
              <RadarCanvas accuracies={accuracies} size={canvasSize} />
            </Deferred>
          )}
        </View>
        <View style={sideLabelOffset}>{right}</View>
      </View>
      <View style={[styles.row, bottomRowLayout]}>
        {bottomLeft}
        {bottomRight}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  // A pentagon is narrower than its canvas, so the side labels can overlap the canvas.
  canvas: { marginHorizontal: -5 },
  label: { alignItems: 'center' },
});
