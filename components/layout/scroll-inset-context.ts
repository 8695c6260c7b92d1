import { createContext, useContext } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@/constants/layout';

/** The bottom safe-area inset that scrolling content must clear: 0 above a footer or tab bar. */
export const ScrollInsetContext = createContext(0);

/** Returns the content container style of a screen's vertical scroll view or list. */
export function useScrollContentStyle(): StyleProp<ViewStyle> {
  const paddingBottom = useContext(ScrollInsetContext) + SPACING.screenMargin;
  return [styles.content, { paddingBottom }];
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingHorizontal: SPACING.screenMargin },
});
