import { screen } from '@testing-library/react-native';

import { CATEGORY_INDICATORS } from '@/constants/indicators';
import { FRAMEWORK_LABELS, LEVEL_LABELS } from '@/constants/labels';
import { getCorrectFlags } from '@/dev/sample-progress';
import type { Flag } from '@/domain/flags';

import { DIFF_ROW_NAME, getLineIndex } from './accessible-names';
import { pressButton, pressElement, selectOption } from './interactions';
import { getProblem } from './real-content';
import { getFailingFlags } from './seed';

export function getDiffRow(lineId: string) {
  return screen.getAllByLabelText(DIFF_ROW_NAME)[getLineIndex(lineId)]!;
}

/** Returns the titles of the problem rows on screen. */
export function getListedTitles() {
  return screen
    .queryAllByLabelText(/, (new|passed|missed)(, bookmarked)?(, locked)?$/)
    .map((row) => String(row.props.accessibilityLabel).split(', ')[0]);
}

export function queryReviewTitle(problemId: string) {
  if (!screen.queryByRole('heading', { name: 'Review' })) return null;
  return screen.queryByRole('heading', { name: getProblem(problemId).title });
}

/** Starts on Home. */
async function openLevelOf(problemId: string) {
  const { framework, level } = getProblem(problemId);
  await selectOption(FRAMEWORK_LABELS[framework]);
  await pressButton(`${FRAMEWORK_LABELS[framework]} ${LEVEL_LABELS[level]}`);
}

export async function pressProblem(problemId: string) {
  await pressButton(getProblem(problemId).title);
}

/** Starts on Home. */
export async function openProblem(problemId: string) {
  await openLevelOf(problemId);
  await pressProblem(problemId);
}

export async function addFlag({ lineId, category }: Flag) {
  await pressElement(getDiffRow(lineId));
  await pressButton(CATEGORY_INDICATORS[category].label);
}

export async function submitReview(flags: Flag[]) {
  for (const flag of flags) await addFlag(flag);
  await pressButton(flags.length > 0 ? 'Submit flags' : 'Approve');
}

export async function passReview(problemId: string) {
  await submitReview(getCorrectFlags(getProblem(problemId)));
}

export async function failReview(problemId: string) {
  await submitReview(getFailingFlags(getProblem(problemId)));
}
