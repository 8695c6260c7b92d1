import type { Problem } from '@/domain/content-schema';
import { buildIssue, buildLine, buildProblem } from '@/test/builders';

import { checkStructure } from './structure-check';

const WIDE_LINE = buildLine({ text: 'x'.repeat(61) });

function getFindings(overrides: Partial<Problem>) {
  const problem = buildProblem({ safeLines: [{ lineId: 'L12', reason: 'Safe' }], ...overrides });
  return checkStructure(problem, { topicIds: ['xss'], glossaryIds: [] });
}

it('accepts a valid problem', () => {
  expect(getFindings({})).toEqual([]);
});

it.each<[string, Partial<Problem>]>([
  [
    'issues[0].lineSelectors has 6 lines, expected at most 5',
    { issues: [buildIssue({ lineIds: ['L1', 'L2', 'L3', 'L4', 'L5', 'L6'] })] },
  ],
  [
    'issues[0].lineSelectors has 0 added lines',
    { files: [{ path: 'a.php', lines: [buildLine({ kind: 'ctx' })] }] },
  ],
  ['select L1 "code" more than once', { issues: [buildIssue(), buildIssue({ issueId: 'other' })] }],
  ['select L12 "code" more than once', { issues: [buildIssue({ lineIds: ['L12'] })] }],
  [
    'issues has more than one id "issue"',
    { issues: [buildIssue(), buildIssue({ lineIds: ['L2'] })] },
  ],
  ['issues[0].tag "XSS" is not a bug tag', { issues: [buildIssue({ tag: 'XSS' })] }],
  [
    'issues[0].glossaryIds "absent" is not a file',
    { issues: [buildIssue({ glossaryIds: ['absent'] })] },
  ],
  ['topic "absent" is not a file', { topic: 'absent' }],
  ['frameworkArea "Hooks" is not one of', { frameworkArea: 'Hooks' }],
  ['has 61 columns, expected at most 60', { files: [{ path: 'a.php', lines: [WIDE_LINE] }] }],
  ['issues[0].fix line', { issues: [buildIssue({ fixDiff: [{ ...WIDE_LINE, path: 'a.php' }] })] }],
  ['files has 12 visible lines, expected at least 35', { level: 'advanced' }],
  ['safeLines has 1 entries, expected at least 2', { issues: [] }],
])('reports: %s', (expectedMessage, overrides) => {
  expect(getFindings(overrides)).toContainEqual(expect.stringContaining(expectedMessage));
});
