import { MAX_FLAG_COUNT, type Flag } from '@/domain/flags';
import { getProblem } from '@/test/real-content';

import type { Scenario } from '../support/scenario';

/** One hit, one wrong category and one flag on a safe line. */
function getMixedFlags(problemId: string): Flag[] {
  const { issues, safeLines } = getProblem(problemId);
  return [
    { lineId: issues[0]!.lineIds[0], category: issues[0]!.category },
    { lineId: issues[1]!.lineIds[0], category: 'performance' },
    { lineId: safeLines[0]!.lineId, category: 'security' },
  ];
}

export const flaggedReview: Scenario = {
  name: 'flagging a flawed pull request',
  options: {},
  async run(app, inspectState) {
    const flags = getMixedFlags('laravel-13');
    await app.openProblem('laravel-13');
    await inspectState('review');
    await app.addFlags(flags);
    await inspectState('review-flagged');
    await app.tapDiffRow(flags[0]!.lineId);
    await inspectState('category-sheet');
    await app.dismissSheet();
    await app.tapButton('Close');
    await inspectState('leave-dialog');
    await app.tapButton('Keep reviewing');
    await app.tapButton('Submit flags');
    await inspectState('result-failed');
    await app.tapButton('See the answers in the diff');
    await inspectState('answers');
    await app.tapButton('Explanation');
    await app.tapButton('Bookmark');
    await inspectState('explanation');
    await app.tapButton('SQL injection');
    await inspectState('glossary-sheet');
  },
};

const cleanReview: Scenario = {
  name: 'reviewing a clean pull request',
  options: {},
  async run(app, inspectState) {
    await app.openProblem('react-09');
    await app.tapButton('Approve');
    await inspectState('result-approved-clean');
    await app.tapButton('Try again');
    await app.addFlags([
      { lineId: getProblem('react-09').safeLines[0]!.lineId, category: 'security' },
    ]);
    await app.tapButton('Submit flags');
    await inspectState('result-flagged-clean');
    await app.tapButton('Explanation');
    await inspectState('explanation-clean');
  },
};

const approvedFlawedReview: Scenario = {
  name: 'approving a flawed pull request, then passing it as a weak spot',
  options: {},
  async run(app, inspectState) {
    await app.openProblem('laravel-12');
    await app.tapButton('Approve');
    await inspectState('result-approved-flawed');
    await app.tapButton('Explanation');
    await inspectState('explanation-approved-flawed');
    await app.tapButton('Next problem');
    await inspectState('sequence-end');
    await app.tapButton('Back to Home');
    await app.tapButton('Weak spots only');
    const { title, issues } = getProblem('laravel-12');
    await app.tapButton(title);
    await app.addFlags([{ lineId: issues[0]!.lineIds[0], category: 'performance' }]);
    await app.tapButton('Submit flags');
    await inspectState('result-passed');
    await app.tapButton('Next problem');
    await inspectState('weak-spots-finished');
    await app.tapButton('Back to Home');
    await app.openTab('Stats');
    await inspectState('stats-one-category');
  },
};

const failedSave: Scenario = {
  name: 'a review that cannot be saved',
  options: { scenario: 'readOnlyDatabase' },
  async run(app, inspectState) {
    await app.tapButton('Start review');
    await app.tapDiffRow('L4');
    await inspectState('category-sheet-unflagged');
    await app.tapButton('Bug');
    await app.tapButton('Submit flags');
    await app.getText('Couldn’t save your review').waitFor();
    await inspectState('review-save-failed');
  },
};

const flagLimit: Scenario = {
  name: 'a review at the flag limit',
  options: {},
  async run(app, inspectState) {
    await app.openProblem('laravel-18');
    for (let lineNumber = 1; lineNumber <= MAX_FLAG_COUNT; lineNumber += 1) {
      await app.addFlags([{ lineId: `L${lineNumber}`, category: 'bug' }]);
    }
    await app.tapDiffRow(`L${MAX_FLAG_COUNT + 1}`);
    await inspectState('review-flag-limit');
  },
};

export const reviewScenarios = [
  flaggedReview,
  cleanReview,
  approvedFlawedReview,
  failedSave,
  flagLimit,
];
