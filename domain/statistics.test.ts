import { buildIssue, buildLastAttempt, buildProblem, buildWordingHistory } from '@/test/builders';
import { content } from '@/test/real-content';

import type { LastAttempt } from './progress';
import {
  getApprovalAccuracy,
  getCategoryAccuracy,
  getFlagPrecision,
  getMostMissedTags,
  getPercentage,
  getWordingAccuracy,
} from './statistics';

function buildAttempt(lastAttempt: Partial<LastAttempt>, problem = buildProblem()) {
  return { problem, lastAttempt: buildLastAttempt(lastAttempt) };
}

describe('getCategoryAccuracy', () => {
  it('credits only hits among the attempted issues', () => {
    const attempts = [
      buildAttempt({ outcomeByIssueId: { issue: 'hit' } }),
      buildAttempt({ outcomeByIssueId: { issue: 'wrongCategory' } }),
      buildAttempt({ outcomeByIssueId: { issue: 'missed' } }),
    ];

    expect(getCategoryAccuracy(attempts, 'bug')).toEqual({ count: 1, total: 3 });
  });

  it('credits no hit in an attempt that scored 0', () => {
    const attempts = [buildAttempt({ score: 0, outcomeByIssueId: { issue: 'hit' } })];

    expect(getCategoryAccuracy(attempts, 'bug')).toEqual({ count: 0, total: 1 });
  });

  it('ignores issues of other categories', () => {
    const attempts = [buildAttempt({ outcomeByIssueId: { issue: 'hit' } })];

    expect(getCategoryAccuracy(attempts, 'design')).toEqual({ count: 0, total: 0 });
  });

  it('ignores an issue that was added after the attempt', () => {
    const attempts = [buildAttempt({ outcomeByIssueId: {} })];

    expect(getCategoryAccuracy(attempts, 'bug')).toEqual({ count: 0, total: 0 });
  });
});

describe('getMostMissedTags', () => {
  const problems = ['A', 'B', 'C', 'D'].map((tag) =>
    buildProblem({
      id: tag,
      issues: [buildIssue({ tag }), buildIssue({ issueId: 'second', tag })],
    }),
  );

  function buildMisses(problemId: string, missCount: number, lastSequenceNumber = 1) {
    return { problemId, issueId: 'issue', missCount, lastSequenceNumber };
  }

  it('returns the three tags with the most misses', () => {
    const misses = [
      buildMisses('A', 1),
      buildMisses('B', 4),
      buildMisses('C', 2),
      buildMisses('D', 3),
    ];

    expect(getMostMissedTags(problems, misses)).toMatchObject([
      { tag: 'B' },
      { tag: 'D' },
      { tag: 'C' },
    ]);
  });

  it('gives a tie to the most recent miss', () => {
    const misses = [buildMisses('A', 2, 5), buildMisses('B', 2, 9)];

    expect(getMostMissedTags(problems, misses)).toMatchObject([{ tag: 'B' }, { tag: 'A' }]);
  });

  it('returns fewer than three tags when fewer were missed', () => {
    expect(getMostMissedTags(problems, [buildMisses('C', 1)])).toMatchObject([{ tag: 'C' }]);
  });

  it('adds up the issues that share a tag', () => {
    const misses = [buildMisses('A', 2), { ...buildMisses('A', 3), issueId: 'second' }];

    expect(getMostMissedTags(problems, misses)).toMatchObject([{ tag: 'A', missCount: 5 }]);
  });

  it('ignores a problem that was removed from the content', () => {
    expect(getMostMissedTags(problems, [buildMisses('removed', 9)])).toEqual([]);
  });
});

it('counts approvals over clean problems only', () => {
  const cleanProblem = buildProblem({ issues: [] });
  const attempts = [
    buildAttempt({ flagCount: 0 }, cleanProblem),
    buildAttempt({ flagCount: 1 }, cleanProblem),
    buildAttempt({ flagCount: 0 }),
  ];

  expect(getApprovalAccuracy(attempts)).toEqual({ count: 1, total: 2 });
});

it('counts the flags that were not false', () => {
  const attempts = [
    buildAttempt({ flagCount: 3, falseFlagCount: 1 }),
    buildAttempt({ flagCount: 1 }),
  ];

  expect(getFlagPrecision(attempts)).toEqual({ count: 3, total: 4 });
});

it('leaves a removed item out of the wording accuracy', () => {
  const histories = [
    buildWordingHistory({ itemId: 'react-wording-01', attemptCount: 3, correctCount: 2 }),
    buildWordingHistory({ itemId: 'removed' }),
  ];

  expect(getWordingAccuracy(content.wordingItems, histories)).toEqual({ count: 2, total: 3 });
});

it('has no percentage for a total of 0', () => {
  expect(getPercentage({ count: 0, total: 0 })).toBeNull();
});
