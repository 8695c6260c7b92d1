import {
  buildFileDefinition,
  buildIssueDefinition,
  compileDefinition,
} from '@/test/definition-builders';

import { checkLintFindings } from './lint-check';
import type { ProblemDefinition } from '../content/problem-definition';

const SINK_LINE = '<p dangerouslySetInnerHTML={html} />;';

function getFindings(overrides: Partial<ProblemDefinition>) {
  const files = [buildFileDefinition([`+${SINK_LINE}`], 'a.tsx')];
  return checkLintFindings([compileDefinition({ files, ...overrides })]);
}

function buildSinkIssue(fixedLine: string) {
  return buildIssueDefinition(
    [SINK_LINE],
    buildFileDefinition([`-${SINK_LINE}`, `+${fixedLine}`], 'a.tsx'),
  );
}

it('rejects a finding outside the answer key', () => {
  expect(getFindings({})[0]).toMatch(/head source of "a.tsx": line 1 .* breaks react\/no-danger/);
});

it('accepts a finding on a safe line', () => {
  expect(getFindings({ safeLines: [{ lineSelector: SINK_LINE, reason: 'Safe' }] })).toEqual([]);
});

it('accepts a finding on an issue line that the fix removes', () => {
  expect(getFindings({ issues: [buildSinkIssue('<p>{text}</p>;')] })).toEqual([]);
});

it('rejects a finding that remains after the fix', () => {
  const issues = [buildSinkIssue('<p dangerouslySetInnerHTML={other} />;')];

  expect(getFindings({ issues })).toEqual([expect.stringContaining('fixed source')]);
});

it('accepts a remaining finding on a line in safeLinesAfterFix', () => {
  const issues = [buildSinkIssue('<p dangerouslySetInnerHTML={sanitized} />;')];

  expect(getFindings({ issues, safeLinesAfterFix: ['{sanitized}'] })).toEqual([]);
});

it('rejects a missing effect dependency', () => {
  const rows = ['+function useUser(id) { useEffect(() => load(id), []); }'];

  expect(getFindings({ files: [buildFileDefinition(rows, 'a.ts')] })[0]).toContain(
    'react-hooks/exhaustive-deps',
  );
});
