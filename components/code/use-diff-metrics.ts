import { useWindowDimensions } from 'react-native';

import { CODE_CHARACTER_WIDTH_RATIO, MAX_FONT_SCALE } from '@/constants/typography';
import type { DiffLine } from '@/domain/content-schema';
import { usePreferences } from '@/providers/preferences-provider';

export const CODE_PADDING = 6;

const GUTTER_FONT_RATIO = 0.85;
/** Keeps most of the width for the code at large text sizes. */
const MAX_GUTTER_FONT_SIZE = 16;
const MIN_DIGIT_COUNT = 2;

export interface DiffMetrics {
  fontSize: number;
  characterWidth: number;
  rowHeight: number;
  gutterFontSize: number;
  gutterWidth: number;
  /** The width of each line number column, in characters. */
  digitCount: number;
}

/**
 * The gutter and the code are separate columns that share one row height. The system font scale is
 * therefore applied here, and their text sets `allowFontScaling={false}`.
 */
export function useDiffMetrics(lines: DiffLine[]): DiffMetrics {
  const { diffFontSize } = usePreferences().preferences;
  const fontSize = diffFontSize * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const gutterFontSize = Math.min(Math.round(fontSize * GUTTER_FONT_RATIO), MAX_GUTTER_FONT_SIZE);

  const maxLineNumber = Math.max(
    ...lines.map((line) => Math.max(line.oldNo ?? 0, line.newNo ?? 0)),
  );
  const digitCount = Math.max(MIN_DIGIT_COUNT, String(maxLineNumber).length);
  // Two numbers, the sign and a space after each number.
  const gutterCharacterCount = digitCount * 2 + 3;

  return {
    fontSize,
    characterWidth: fontSize * CODE_CHARACTER_WIDTH_RATIO,
    rowHeight: Math.round(fontSize * 2),
    gutterFontSize,
    gutterWidth:
      gutterCharacterCount * gutterFontSize * CODE_CHARACTER_WIDTH_RATIO + CODE_PADDING * 2,
    digitCount,
  };
}
