import type { OcticonsIconName } from '@react-native-vector-icons/octicons';

import type { Outcome } from '@/domain/scoring';
import type { Category } from '@/domain/taxonomy';

import type { Tint } from './colors';

export type IconName = OcticonsIconName;

/** A colour with an icon and a label, so that colour is never the only signal. */
export interface Indicator {
  label: string;
  icon: IconName;
  tint: Tint;
}

export const CATEGORY_INDICATORS: Record<Category, Indicator> = {
  bug: { label: 'Bug', icon: 'bug', tint: 'bug' },
  performance: { label: 'Performance', icon: 'zap', tint: 'performance' },
  security: { label: 'Security', icon: 'shield', tint: 'security' },
  readability: { label: 'Readability', icon: 'eye', tint: 'readability' },
  design: { label: 'Design', icon: 'stack', tint: 'design' },
};

export const OUTCOME_INDICATORS: Record<Outcome, Indicator> = {
  hit: { label: 'Hit', icon: 'check-circle-fill', tint: 'success' },
  wrongCategory: { label: 'Wrong category', icon: 'alert-fill', tint: 'warning' },
  missed: { label: 'Missed', icon: 'x-circle-fill', tint: 'danger' },
};

export const FALSE_FLAG_INDICATOR: Indicator = {
  label: 'False flag',
  icon: 'no-entry',
  tint: 'danger',
};

export const SAFE_LINE_INDICATOR: Indicator = {
  label: 'Looks risky, is fine',
  icon: 'shield-check',
  tint: 'success',
};

export function createErrorIndicator(label: string): Indicator {
  return { label, icon: 'alert', tint: 'danger' };
}

export function createSuccessIndicator(label: string): Indicator {
  return { label, icon: 'check-circle', tint: 'success' };
}
