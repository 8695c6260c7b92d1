import type { DiffLine, Problem } from '@/domain/content-schema';
import { getLineLocation, getProblemLines } from '@/domain/diff';

import type { KnownIds } from '../content/content-directory';
import {
  CATEGORY_TAGS,
  FRAMEWORK_AREAS,
  LEVEL_RULES,
  MAX_COLUMN_COUNT,
  MAX_ISSUE_LINE_COUNT,
  type CountRange,
} from '../content/curriculum';

function checkCount(field: string, noun: string, count: number, [min, max]: CountRange): string[] {
  if (count < min) return [`${field} has ${count} ${noun}, expected at least ${min}`];
  if (count > max) return [`${field} has ${count} ${noun}, expected at most ${max}`];
  return [];
}

function checkMembership(
  field: string,
  values: string[],
  allowedValues: string[],
  description: string,
): string[] {
  return values
    .filter((value) => !allowedValues.includes(value))
    .map((value) => `${field} "${value}" is not ${description}`);
}

function checkTerms(field: string, termIds: string[], { glossaryIds }: KnownIds): string[] {
  return checkMembership(field, termIds, glossaryIds, 'a file in content/glossary');
}

function checkLineWidths(field: string, lines: DiffLine[]): string[] {
  return lines.flatMap(({ text }) =>
    checkCount(`${field} line "${text.trim()}"`, 'columns', text.length, [0, MAX_COLUMN_COUNT]),
  );
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function checkIssues(problem: Problem, knownIds: KnownIds): string[] {
  return problem.issues.flatMap(({ lineIds, category, tag, glossaryIds, fixDiff }, index) => {
    const field = `issues[${index}]`;
    const addedLineIds = lineIds.filter((id) => getLineLocation(problem, id).line.kind === 'add');
    return [
      ...checkCount(`${field}.lineSelectors`, 'lines', lineIds.length, [1, MAX_ISSUE_LINE_COUNT]),
      ...checkCount(`${field}.lineSelectors`, 'added lines', addedLineIds.length, [1, Infinity]),
      ...checkMembership(`${field}.tag`, [tag], CATEGORY_TAGS[category], `a ${category} tag`),
      ...checkTerms(`${field}.glossaryIds`, glossaryIds, knownIds),
      ...checkLineWidths(`${field}.fix`, fixDiff),
    ];
  });
}

function checkUniqueness(problem: Problem): string[] {
  const issueIds = problem.issues.map((issue) => issue.issueId);
  const selectedLineIds = [
    ...problem.issues.flatMap((issue) => issue.lineIds),
    ...problem.safeLines.map((safeLine) => safeLine.lineId),
  ];
  return [
    ...findDuplicates(issueIds).map((issueId) => `issues has more than one id "${issueId}"`),
    ...findDuplicates(selectedLineIds).map((lineId) => {
      const text = getLineLocation(problem, lineId).line.text.trim();
      return `issues and safeLines select ${lineId} "${text}" more than once`;
    }),
  ];
}

function checkSize(problem: Problem): string[] {
  const { issues, safeLines, level } = problem;
  const { lineCount, issueCount } = LEVEL_RULES[level];
  const isFlawed = issues.length > 0;
  return [
    ...checkCount('files', 'visible lines', getProblemLines(problem).length, lineCount),
    ...(isFlawed ? checkCount('issues', 'entries', issues.length, issueCount) : []),
    ...checkCount('safeLines', 'entries', safeLines.length, isFlawed ? [1, Infinity] : [2, 3]),
    ...problem.files.flatMap((file, index) => checkLineWidths(`files[${index}]`, file.lines)),
  ];
}

/** Returns one message for each authoring rule that `problem` breaks. */
export function checkStructure(problem: Problem, knownIds: KnownIds): string[] {
  const { id, framework, frameworkArea, topic, glossaryIds } = problem;
  const areas = FRAMEWORK_AREAS[framework];
  return [
    ...checkMembership('frameworkArea', [frameworkArea], areas, `one of ${areas.join(', ')}`),
    ...checkMembership('topic', [topic], knownIds.topicIds, 'a file in content/topics'),
    ...checkTerms('glossaryIds', glossaryIds, knownIds),
    ...checkSize(problem),
    ...checkIssues(problem, knownIds),
    ...checkUniqueness(problem),
  ].map((message) => `${id}.yaml: ${message}`);
}
