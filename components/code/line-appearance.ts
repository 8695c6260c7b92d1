import type { ColorName } from '@/constants/colors';
import {
  CATEGORY_INDICATORS,
  FALSE_FLAG_INDICATOR,
  SAFE_LINE_INDICATOR,
  type IconName,
  type Indicator,
} from '@/constants/indicators';
import type { DiffLine } from '@/domain/content-schema';
import type { Category } from '@/domain/taxonomy';

/** What highlights a line: a category, or on the Answers screen a line that has no issue. */
export type LineMarker = Category | 'falseFlag' | 'safeLine';

const MARKER_INDICATORS: Record<LineMarker, Indicator> = {
  ...CATEGORY_INDICATORS,
  // Neutral, because the danger tint is also the colour of the bug category.
  falseFlag: { ...FALSE_FLAG_INDICATOR, tint: 'neutral' },
  safeLine: SAFE_LINE_INDICATOR,
};

interface LineAppearance {
  codeBackground: ColorName;
  gutterBackground: ColorName;
  gutterText: ColorName;
  icon?: IconName;
}

const UNMARKED_APPEARANCES: Record<DiffLine['kind'], LineAppearance> = {
  add: { codeBackground: 'diffAdded', gutterBackground: 'diffAddedGutter', gutterText: 'success' },
  del: {
    codeBackground: 'diffRemoved',
    gutterBackground: 'diffRemovedGutter',
    gutterText: 'danger',
  },
  ctx: { codeBackground: 'surface', gutterBackground: 'surface', gutterText: 'textMuted' },
};

export function getLineAppearance(line: DiffLine, marker: LineMarker | undefined): LineAppearance {
  if (!marker) return UNMARKED_APPEARANCES[line.kind];
  const { tint, icon } = MARKER_INDICATORS[marker];
  return {
    codeBackground: `${tint}Background`,
    gutterBackground: tint,
    gutterText: 'surface',
    icon,
  };
}
