import {
  buildFileDefinition,
  buildIssueDefinition,
  compileDefinition,
} from '@/test/definition-builders';

import { checkPhpSyntax } from './php-check';

it('rejects a syntax error in the submitted source', () => {
  const problem = compileDefinition({ files: [buildFileDefinition(['+<?php', '+run(;'])] });

  expect(checkPhpSyntax([problem])[0]).toMatch(/head source of "app\/File.php".*syntax error/);
});

it('rejects a syntax error that only the fix introduces', () => {
  const problem = compileDefinition({
    files: [buildFileDefinition(['+<?php', '+run();'])],
    issues: [buildIssueDefinition(['run'], buildFileDefinition(['-run();', '+run(;']))],
  });

  expect(checkPhpSyntax([problem])).toEqual([expect.stringContaining('fixed source')]);
});

it('rejects a PHP file without an opening tag', () => {
  const problem = compileDefinition({ files: [buildFileDefinition(['+run(;'])] });

  expect(checkPhpSyntax([problem])[0]).toContain('line 1 must be "<?php"');
});

it('rejects a syntax error in a Blade echo', () => {
  const problem = compileDefinition({
    files: [buildFileDefinition(['+<p>{{ $user-> }}</p>'], 'a.blade.php')],
  });

  expect(checkPhpSyntax([problem])[0]).toContain('syntax error');
});
