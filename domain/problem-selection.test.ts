import { buildProblem, buildProgress } from '@/test/builders';

import {
  findNextProblem,
  findSuggestedProblem,
  getMissedProblems,
  getTagProblems,
} from './problem-selection';

const problems = [
  buildProblem({ id: 'first' }),
  buildProblem({ id: 'paid', level: 'advanced' }),
  buildProblem({ id: 'last' }),
];

describe('getMissedProblems', () => {
  it('orders missed problems by their last attempt, oldest first', () => {
    const progress = buildProgress({ last: 'missed', paid: 'passed', first: 'missed' });

    expect(getMissedProblems(problems, progress)).toMatchObject([{ id: 'last' }, { id: 'first' }]);
  });

  it('leaves out a problem that was removed from the content', () => {
    expect(getMissedProblems(problems, buildProgress({ removed: 'missed' }))).toEqual([]);
  });
});

describe('findSuggestedProblem', () => {
  it('prefers the first unlocked new problem to a missed one', () => {
    expect(findSuggestedProblem(problems, buildProgress({ first: 'missed' }), [])?.id).toBe('last');
  });

  it('falls back to the oldest unlocked missed problem', () => {
    const progress = buildProgress({ paid: 'missed', last: 'missed', first: 'missed' });

    expect(findSuggestedProblem(problems, progress, [])?.id).toBe('last');
  });

  it('returns nothing when every unlocked problem is passed', () => {
    const progress = buildProgress({ first: 'passed', last: 'passed' });

    expect(findSuggestedProblem(problems, progress, [])).toBeUndefined();
  });
});

describe('findNextProblem', () => {
  it('skips a locked problem', () => {
    expect(findNextProblem(problems, 'first', [])?.id).toBe('last');
  });

  it('includes an advanced problem when the pack is owned', () => {
    expect(findNextProblem(problems, 'first', ['advanced_pack'])?.id).toBe('paid');
  });

  it('returns nothing at the end of the list', () => {
    expect(findNextProblem(problems, 'last', [])).toBeUndefined();
  });
});

it('lists only attempted problems under a tag', () => {
  const progress = buildProgress({ last: 'passed' });

  expect(getTagProblems(problems, progress, 'Logic error')).toMatchObject([{ id: 'last' }]);
});
