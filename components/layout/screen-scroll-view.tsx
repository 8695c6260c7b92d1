import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { useScrollContentStyle } from './scroll-inset-context';

interface ScreenScrollViewProps {
  /** Removes the side margins, for a diff. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

export function ScreenScrollView({ isEdgeToEdge, children }: ScreenScrollViewProps): ReactNode {
  const contentStyle = useScrollContentStyle();
  return (
    <ScrollView
      // Lets a hardware keyboard scroll a screen that holds no control.
      tabIndex={0}
      contentContainerStyle={[contentStyle, styles.content, isEdgeToEdge && styles.edgeToEdge]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap },
  edgeToEdge: { paddingHorizontal: 0 },
});
