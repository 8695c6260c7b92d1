import { scoreAttempt } from '@/domain/scoring';
import type { Category } from '@/domain/taxonomy';
import { buildFlags, buildProblemWithIssueCount } from '@/test/builders';

import { summarizeResult } from './result-summary';

it.each<[number, Record<string, Category>, string]>([
  [0, {}, 'Nothing here needed a change. Approving was the right call.'],
  [0, { L1: 'bug' }, 'Nothing here needed a change, so the right call was Approve.'],
  [2, {}, 'You approved it with 2 issues still inside.'],
  [2, { L1: 'bug' }, 'A pass needs every issue found, and you missed 1.'],
  [1, { L1: 'bug' }, 'Right line, right category, and no false flags.'],
  [2, { L1: 'bug', L2: 'design' }, 'Enough to pass, though 1 wrong category cost 1 point.'],
  [
    2,
    { L1: 'bug', L2: 'design', L8: 'bug', L9: 'bug' },
    'You needed 3 points, but 1 wrong category and 2 false flags cost you the pass.',
  ],
])('explains %i issues with the flags %j', (issueCount, categoryByLineId, expectedMessage) => {
  const result = scoreAttempt(buildProblemWithIssueCount(issueCount), buildFlags(categoryByLineId));

  expect(summarizeResult(result).message).toBe(expectedMessage);
});
