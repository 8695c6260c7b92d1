import { Linter } from 'eslint';
import reactPlugin from 'eslint-plugin-react';
import reactHooksPlugin from 'eslint-plugin-react-hooks';
import { parser } from 'typescript-eslint';

import type { DiffLine } from '@/domain/content-schema';
import { getLineLocation } from '@/domain/diff';

import { formatFinding, listSourceFiles, type SourceFile } from './source-files';
import type { CompiledProblem } from '../content/compile-problem';

const LINT_CONFIG: Linter.Config = {
  files: ['**/*.ts', '**/*.tsx'],
  languageOptions: { parser },
  linterOptions: { noInlineConfig: true },
  plugins: { react: reactPlugin, 'react-hooks': { rules: reactHooksPlugin.rules } },
  settings: { react: { version: '19.2' } },
  rules: {
    'react-hooks/exhaustive-deps': 'error',
    'react-hooks/rules-of-hooks': 'error',
    'react/button-has-type': 'error',
    'react/iframe-missing-sandbox': 'error',
    'react/jsx-key': 'error',
    'react/jsx-no-script-url': 'error',
    'react/jsx-no-target-blank': 'error',
    'react/no-array-index-key': 'error',
    'react/no-danger': 'error',
    'react/no-unstable-nested-components': 'error',
  },
};

function getFileLines({ problem, path }: SourceFile, lineIds: string[]): DiffLine[] {
  return lineIds
    .map((lineId) => getLineLocation(problem, lineId))
    .filter((location) => location.path === path)
    .map((location) => location.line);
}

function isLineInAnswerKey(file: SourceFile, lineNumber: number, lineText: string): boolean {
  const safeLineIds = file.problem.safeLines.map((safeLine) => safeLine.lineId);
  if (file.revision === 'fixed') {
    // A fix shifts line numbers, so a safe line is identified by its text.
    return (
      getFileLines(file, safeLineIds).some((line) => line.text.trim() === lineText) ||
      file.safeLinesAfterFix.some((text) => lineText.includes(text))
    );
  }
  const issueLineIds = file.problem.issues.flatMap((issue) => issue.lineIds);
  const answerKeyLines = getFileLines(file, [...issueLineIds, ...safeLineIds]);
  return answerKeyLines.some((line) => line.newNo === lineNumber);
}

/** Reports each ESLint finding that the answer key does not account for. */
export function checkLintFindings(problems: CompiledProblem[]): string[] {
  const linter = new Linter();
  return listSourceFiles(problems, 'tsx').flatMap((file) =>
    linter.verify(file.text, LINT_CONFIG, file.path).flatMap(({ line, ruleId, message }) => {
      const lineText = file.text.split('\n')[line - 1]?.trim() ?? '';
      if (isLineInAnswerKey(file, line, lineText)) return [];
      return [formatFinding(file, `line ${line} "${lineText}" breaks ${ruleId}: ${message}`)];
    }),
  );
}
