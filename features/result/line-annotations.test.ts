import type { Category } from '@/domain/taxonomy';
import { buildFlags, buildIssue, buildProblem } from '@/test/builders';

import { createLineAnnotations } from './line-annotations';

const problem = buildProblem({
  issues: [buildIssue({ lineIds: ['L3', 'L2'], tag: 'XSS', category: 'security' })],
  safeLines: [{ lineId: 'L5', reason: 'It is escaped.' }],
});

function getAnnotations(lineId: string, categoryByLineId: Record<string, Category>) {
  const annotations = createLineAnnotations(problem, buildFlags(categoryByLineId));
  return annotations.filter((annotation) => annotation.lineId === lineId);
}

it('puts a hit under the flagged line and names the other lines that count', () => {
  expect(getAnnotations('L2', { L2: 'security' })).toMatchObject([
    {
      heading: { label: 'Hit · XSS' },
      footnote: 'Security. Also counts on File.php, line\u00A03.',
    },
  ]);
});

it('names both categories for a wrong category', () => {
  expect(getAnnotations('L3', { L3: 'bug' })).toMatchObject([
    {
      heading: { label: 'Wrong category · XSS' },
      footnote: expect.stringMatching(/^Security, not Bug/),
    },
  ]);
});

it('puts a miss under the first line of the issue', () => {
  expect(getAnnotations('L3', {})).toMatchObject([{ heading: { label: 'Missed · XSS' } }]);
});

it('marks a second flag on an issue as the same issue', () => {
  expect(getAnnotations('L2', { L2: 'security', L3: 'security' })).toMatchObject([
    { heading: { label: 'Same issue · XSS' } },
  ]);
});

it('explains an unflagged safe line', () => {
  expect(getAnnotations('L5', {})).toMatchObject([{ marker: 'safeLine', body: 'It is escaped.' }]);
});

it('explains a flagged safe line once, as a false flag', () => {
  expect(getAnnotations('L5', { L5: 'bug' })).toMatchObject([
    { marker: 'falseFlag', body: 'It is escaped.' },
  ]);
});

it('explains a false flag on an ordinary line', () => {
  expect(getAnnotations('L9', { L9: 'bug' })).toMatchObject([
    { marker: 'falseFlag', body: 'Nothing on this line needs a review comment.' },
  ]);
});
