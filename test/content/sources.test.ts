import { checkLintFindings } from '@/scripts/checks/lint-check';
import { checkPhpSyntax } from '@/scripts/checks/php-check';
import { checkStructure } from '@/scripts/checks/structure-check';
import { checkTypes } from '@/scripts/checks/type-check';
import { compileProblemFile } from '@/scripts/content/compile-problem';
import { listContentFiles, listKnownIds } from '@/scripts/content/content-directory';

const problems = listContentFiles('problems').map((filePath) => compileProblemFile(filePath));

it('follows the structure rules in every problem', () => {
  expect(problems.flatMap(({ problem }) => checkStructure(problem, listKnownIds()))).toEqual([]);
});

it('has submitted and fixed PHP that parses', () => {
  expect(checkPhpSyntax(problems)).toEqual([]);
});

it('has submitted and fixed TypeScript that type-checks', () => {
  expect(checkTypes(problems)).toEqual([]);
});

it('has no lint finding outside the answer keys', () => {
  expect(checkLintFindings(problems)).toEqual([]);
});
