import { getProblemLines } from '@/domain/diff';
import {
  buildFileDefinition,
  buildIssueDefinition,
  compileDefinition,
} from '@/test/definition-builders';

import type { LineSelector } from './problem-definition';

function compileLines(rows: string[]) {
  return getProblemLines(compileDefinition({ files: [buildFileDefinition(rows)] }).problem);
}

function compileTexts(rows: string[]) {
  return compileLines(rows).map((line) => line.text);
}

function compileIssue(selector: LineSelector, fixRows = ['-last', '+fixed'], fixPath?: string) {
  return compileDefinition({
    files: [buildFileDefinition(['+repeated', '+repeated', '+last'])],
    issues: [buildIssueDefinition([selector], buildFileDefinition(fixRows, fixPath))],
  });
}

describe('diffs', () => {
  it('numbers the old and the new source separately', () => {
    expect(compileLines(['-a', '+b', '+c', ' d'])).toMatchObject([
      { kind: 'del', oldNo: 1, newNo: null },
      { kind: 'add', oldNo: null, newNo: 1 },
      { kind: 'add', oldNo: null, newNo: 2 },
      { kind: 'ctx', oldNo: 2, newNo: 3 },
    ]);
  });

  it('hides unchanged rows beyond contextLineCount', () => {
    expect(compileTexts([' a', ' b', '+c', ' d', ' e'])).toEqual(['b', 'c', 'd']);
  });

  it('always shows a row that starts with "="', () => {
    expect(compileTexts(['=a', ' b', ' c', ' d', ' e', '+f'])).toEqual(['a', 'e', 'f']);
  });

  it('shows a gap of two lines in full', () => {
    expect(compileTexts(['=a', ' b', ' c', ' d', '+e'])).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  it('shows a file without changes whole', () => {
    expect(compileTexts([' a', '', ' c'])).toEqual(['a', '', 'c']);
  });

  it('removes the indentation that the visible lines share', () => {
    expect(compileTexts([' class', '     a', '+      b'])).toEqual(['a', '  b']);
  });

  it('continues line ids across files', () => {
    const files = [buildFileDefinition(['+a', '+b']), buildFileDefinition(['+c'], 'app/Other.php')];

    expect(compileDefinition({ files }).problem.files[1]?.lines).toMatchObject([{ lineId: 'L3' }]);
  });

  it('rejects a row without a marker', () => {
    expect(() => compileLines(['+a', 'b'])).toThrow('files[0].diff row 3 "b" must start with');
  });
});

describe('line selectors', () => {
  it('rejects a selector that matches several lines', () => {
    expect(() => compileIssue('repeated')).toThrow(
      'issues[0].lineSelectors[0] "repeated" matches 2 lines, expected 1',
    );
  });

  it('rejects a selector that matches only a hidden line', () => {
    const files = [buildFileDefinition([' hidden', ' context', '+added'])];

    expect(() =>
      compileDefinition({ files, safeLines: [{ lineSelector: 'hidden', reason: 'Safe' }] }),
    ).toThrow('safeLines[0].lineSelector "hidden" matches 0 lines, expected 1');
  });

  it('rejects an issue without a selector', () => {
    expect(() => compileDefinition({ issues: [buildIssueDefinition([])] })).toThrow(
      'issues[0].lineSelectors has 0 lines, expected at least 1',
    );
  });

  it('selects a repeated line by its occurrence', () => {
    expect(compileIssue({ text: 'repeated', occurrence: 2 }).problem.issues[0]?.lineIds).toEqual([
      'L2',
    ]);
  });
});

describe('fixes', () => {
  it('builds the fix diff against the submitted source', () => {
    expect(compileIssue('last').problem.issues[0]?.fixDiff.slice(2)).toMatchObject([
      { kind: 'del', oldNo: 3, text: 'last' },
      { kind: 'add', newNo: 3, text: 'fixed' },
    ]);
  });

  it('keeps dollar patterns in the replacement as text', () => {
    const { fixed } = compileIssue('last', ['-last', "+'$' $& $1"]).sourceTrees;

    expect(fixed['app/File.php']?.at(-1)).toBe("'$' $& $1");
  });

  it('creates a file from a hunk of added rows', () => {
    expect(compileIssue('last', ['+new'], 'app/New.php').sourceTrees.fixed['app/New.php']).toEqual([
      'new',
    ]);
  });

  it('rejects a fix that does not apply', () => {
    expect(() => compileIssue('last', ['-absent'])).toThrow(
      'issues[0].fix for "app/File.php": hunk "absent" matches 0 positions, expected 1',
    );
  });

  it('rejects a fix that applies at several positions', () => {
    expect(() => compileIssue('last', ['-repeated'])).toThrow('matches 2 positions, expected 1');
  });

  it('rejects a fix that changes nothing', () => {
    expect(() => compileIssue('last', [' last'])).toThrow('issues[0].fix changes 0 lines');
  });
});
