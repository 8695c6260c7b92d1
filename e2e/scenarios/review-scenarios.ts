import type { Flag } from '@/domain/flags';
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
    await app.getDiffRow(flags[0]!.lineId).tap({ position: { x: 40, y: 10 } });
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

export const reviewScenarios = [flaggedReview, cleanReview, approvedFlawedReview];
