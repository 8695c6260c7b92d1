import type { Framework } from './taxonomy';

export const MIN_DIFF_FONT_SIZE = 12;
export const MAX_DIFF_FONT_SIZE = 20;

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Preferences {
  diffFontSize: number;
  appearance: Appearance;
  framework: Framework;
  hasCompletedOnboarding: boolean;
}
