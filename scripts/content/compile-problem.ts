import type { DiffFile, DiffLine, Issue, Problem } from '@/domain/content-schema';
import { FRAMEWORKS, type Framework } from '@/domain/taxonomy';

import { AuthoringError, prefixAuthoringErrors } from './authoring-error';
import { LEVEL_RULES } from './curriculum';
import { getNewLines, parseDiffBlock } from './diff-block';
import { applyFix, createFixDiff, type SourceTree } from './fix';
import { annotateRows, createDiffLines, removeCommonIndentation, selectHunks } from './hunks';
import { resolveLineSelector } from './line-selector';
import {
  problemDefinitionSchema,
  type FileDefinition,
  type IssueDefinition,
  type ProblemDefinition,
} from './problem-definition';
import { getLanguage, tokenizeAsPlainText, type Tokenizer } from './tokenizer';
import { compileYamlFile } from './yaml-file';

/** `head` is the pull request as submitted; `fixed` has every issue's fix applied. */
export const REVISIONS = ['head', 'fixed'] as const;
export type Revision = (typeof REVISIONS)[number];

export interface CompiledProblem {
  problem: Problem;
  sourceTrees: Record<Revision, SourceTree>;
  safeLinesAfterFix: string[];
}

interface PullRequest {
  files: DiffFile[];
  visibleLines: DiffLine[];
  headTree: SourceTree;
}

function compileFiles(definitions: FileDefinition[], tokenize: Tokenizer): PullRequest {
  const pullRequest: PullRequest = { files: [], visibleLines: [], headTree: {} };
  for (const [index, { path, diff, contextLineCount }] of definitions.entries()) {
    const field = `files[${index}]`;
    if (path in pullRequest.headTree) throw new AuthoringError(`${field}.path "${path}" repeats`);
    const language = prefixAuthoringErrors(field, () => getLanguage(path));
    const rows = prefixAuthoringErrors(`${field}.diff`, () => parseDiffBlock(diff).flat());

    const hunks = selectHunks(annotateRows(rows, language, tokenize), contextLineCount);
    const visibleRows = removeCommonIndentation(hunks.flat());
    const lines = createDiffLines(visibleRows, pullRequest.visibleLines.length);
    pullRequest.files.push({ path, lines });
    pullRequest.visibleLines.push(...lines);
    pullRequest.headTree[path] = getNewLines(rows);
  }
  return pullRequest;
}

function compileIssue(
  { id, lineSelectors, fix, ...fields }: IssueDefinition,
  field: string,
  { visibleLines, headTree }: PullRequest,
  tokenize: Tokenizer,
): Issue {
  const [firstLineId, ...otherLineIds] = lineSelectors.map((selector, index) =>
    prefixAuthoringErrors(`${field}.lineSelectors[${index}]`, () =>
      resolveLineSelector(visibleLines, selector),
    ),
  );
  if (!firstLineId)
    throw new AuthoringError(`${field}.lineSelectors has 0 lines, expected at least 1`);
  const fixDiff = prefixAuthoringErrors(`${field}.fix`, () =>
    createFixDiff(headTree, applyFix(headTree, fix), tokenize),
  );
  return { issueId: id, lineIds: [firstLineId, ...otherLineIds], ...fields, fixDiff };
}

function applyAllFixes(headTree: SourceTree, issues: IssueDefinition[]): SourceTree {
  return issues.reduce(
    (sourceTree, { fix }, index) =>
      prefixAuthoringErrors(`issues[${index}].fix, applied after the earlier fixes,`, () =>
        applyFix(sourceTree, fix),
      ),
    headTree,
  );
}

export function getFrameworkFromId(id: string): Framework {
  const framework = FRAMEWORKS.find((candidate) => id.startsWith(`${candidate}-`));
  if (!framework) throw new AuthoringError(`id "${id}" must start with "laravel-" or "react-"`);
  return framework;
}

export function compileProblem(
  { safeLinesAfterFix, ...definition }: ProblemDefinition,
  id: string,
  tokenize: Tokenizer = tokenizeAsPlainText,
): CompiledProblem {
  const pullRequest = compileFiles(definition.files, tokenize);
  const issues = definition.issues.map((issue, index) =>
    compileIssue(issue, `issues[${index}]`, pullRequest, tokenize),
  );
  const safeLines = definition.safeLines.map(({ lineSelector, reason }, index) => ({
    lineId: prefixAuthoringErrors(`safeLines[${index}].lineSelector`, () =>
      resolveLineSelector(pullRequest.visibleLines, lineSelector),
    ),
    reason,
  }));
  const { files, headTree } = pullRequest;
  const { estMinutes } = LEVEL_RULES[definition.level];
  const framework = getFrameworkFromId(id);

  return {
    problem: { id, framework, estMinutes, ...definition, files, issues, safeLines },
    sourceTrees: { head: headTree, fixed: applyAllFixes(headTree, definition.issues) },
    safeLinesAfterFix,
  };
}

export function compileProblemFile(filePath: string, tokenize?: Tokenizer): CompiledProblem {
  return compileYamlFile(filePath, problemDefinitionSchema, (definition, id) =>
    compileProblem(definition, id, tokenize),
  );
}
