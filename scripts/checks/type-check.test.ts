import {
  buildFileDefinition,
  buildIssueDefinition,
  compileDefinition,
} from '@/test/definition-builders';

import { checkTypes } from './type-check';

it('accepts an import of a file that the problem omits', () => {
  const files = [buildFileDefinition(["+import { load } from './api';", '+load();'], 'src/a.ts')];

  expect(checkTypes([compileDefinition({ files })])).toEqual([]);
});

it('rejects a wrong use of a React type', () => {
  const files = [
    buildFileDefinition(
      ["+import { useState } from 'react';", "+useState<number>('a');"],
      'src/a.ts',
    ),
  ];

  expect(checkTypes([compileDefinition({ files })])[0]).toMatch(
    /head source of "src\/a.ts": line 2/,
  );
});

it('rejects a fix that breaks another file of the problem', () => {
  const problem = compileDefinition({
    files: [
      buildFileDefinition(['+export const size = 1;'], 'src/a.ts'),
      buildFileDefinition(["+export { size } from './a';"], 'src/b.ts'),
    ],
    issues: [
      buildIssueDefinition(
        ['= 1'],
        buildFileDefinition(['-export const size = 1;', '+export const count = 1;'], 'src/a.ts'),
      ),
    ],
  });

  expect(checkTypes([problem])).toEqual([expect.stringContaining('fixed source of "src/b.ts"')]);
});
