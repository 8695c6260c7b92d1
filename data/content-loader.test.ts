import { buildIssue, buildProblem } from '@/test/builders';

import { bundledContent } from './bundled-content';
import { loadContent } from './content-loader';

it.each([
  ['null', null],
  ['a problem without files', buildProblem({ files: [] })],
  ['an unknown level', { ...buildProblem(), level: 'expert' }],
  ['an issue with a dangling lineId', buildProblem({ issues: [buildIssue({ lineIds: ['L99'] })] })],
  [
    'a safe line with a dangling lineId',
    buildProblem({ safeLines: [{ lineId: 'L99', reason: 'Safe' }] }),
  ],
])('hides %s and keeps the other problems', (_, corruptProblem) => {
  const problems = [corruptProblem, buildProblem({ id: 'valid' })];

  expect(loadContent({ ...bundledContent, problems }).problems).toMatchObject([{ id: 'valid' }]);
});

it('accepts everything that the content build wrote', () => {
  expect(loadContent(bundledContent)).toEqual(bundledContent);
});
