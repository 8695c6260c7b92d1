import { buildFlags, buildIssue, buildProblem, buildProblemWithIssueCount } from '@/test/builders';

import { getPassingScore, scoreAttempt } from './scoring';

const problem = buildProblem({
  issues: [buildIssue({ lineIds: ['L7', 'L8'], category: 'security' })],
});

describe('a problem with one issue', () => {
  it('awards 2 points for an issue line flagged with its category', () => {
    const result = scoreAttempt(problem, buildFlags({ L7: 'security' }));

    expect(result).toMatchObject({ score: 2, maxScore: 2, passed: true });
  });

  it('accepts any line of the issue', () => {
    const result = scoreAttempt(problem, buildFlags({ L8: 'security' }));

    expect(result.issueResults).toMatchObject([{ outcome: 'hit', lineId: 'L8' }]);
  });

  it('awards 1 point for the wrong category', () => {
    const result = scoreAttempt(problem, buildFlags({ L7: 'bug' }));

    expect(result).toMatchObject({
      score: 1,
      passed: false,
      issueResults: [{ outcome: 'wrongCategory' }],
    });
  });

  it('counts only the best flag on the issue', () => {
    expect(scoreAttempt(problem, buildFlags({ L7: 'bug', L8: 'security' })).score).toBe(2);
  });

  it('neither rewards nor penalizes a second correct flag', () => {
    const result = scoreAttempt(problem, buildFlags({ L7: 'security', L8: 'security' }));

    expect(result).toMatchObject({ score: 2, falseFlags: [] });
  });

  it('deducts 1 point for a flag on a line of no issue', () => {
    const result = scoreAttempt(problem, buildFlags({ L7: 'security', L1: 'bug' }));

    expect(result).toMatchObject({ score: 1, falseFlags: [{ lineId: 'L1', category: 'bug' }] });
  });

  it('stops the score at 0', () => {
    expect(scoreAttempt(problem, buildFlags({ L1: 'bug', L2: 'bug' })).score).toBe(0);
  });
});

describe('a problem with several issues', () => {
  it('has a maxScore of 2 for each issue', () => {
    expect(scoreAttempt(buildProblemWithIssueCount(3), []).maxScore).toBe(6);
  });

  it('does not treat a wrong category as a miss', () => {
    const result = scoreAttempt(
      buildProblemWithIssueCount(2),
      buildFlags({ L1: 'bug', L2: 'design' }),
    );

    expect(result).toMatchObject({ score: 3, passed: true });
  });

  it('fails 4/6, because 70 % is not rounded', () => {
    const flags = buildFlags({ L1: 'bug', L2: 'design', L3: 'design' });

    expect(scoreAttempt(buildProblemWithIssueCount(3), flags)).toMatchObject({
      score: 4,
      passed: false,
    });
  });

  it('fails a passing score when an issue is missed', () => {
    const flags = buildFlags({ L1: 'bug', L2: 'bug', L3: 'bug' });

    expect(scoreAttempt(buildProblemWithIssueCount(4), flags)).toMatchObject({
      score: 6,
      passed: false,
    });
  });

  it('scores an approval 0 and misses every issue', () => {
    expect(scoreAttempt(buildProblemWithIssueCount(2), [])).toMatchObject({
      score: 0,
      passed: false,
      issueResults: [{ outcome: 'missed' }, { outcome: 'missed' }],
    });
  });
});

describe('a problem with no issue', () => {
  const cleanProblem = buildProblem({ issues: [] });

  it('scores an approval 1/1', () => {
    expect(scoreAttempt(cleanProblem, [])).toMatchObject({ score: 1, maxScore: 1, passed: true });
  });

  it('scores any flag 0 and lists it as false', () => {
    expect(scoreAttempt(cleanProblem, buildFlags({ L1: 'bug' }))).toMatchObject({
      score: 0,
      passed: false,
      falseFlags: [{ lineId: 'L1', category: 'bug' }],
    });
  });
});

it.each([
  [2, 2],
  [3, 4],
  [5, 6],
  [6, 8],
])('sets the pass mark at %i of %i', (expectedScore, maxScore) => {
  expect(getPassingScore(maxScore)).toBe(expectedScore);
});
