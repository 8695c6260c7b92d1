import { compileProblem } from '@/scripts/content/compile-problem';
import type {
  FileDefinition,
  IssueDefinition,
  ProblemDefinition,
} from '@/scripts/content/problem-definition';

export function buildFileDefinition(rows: string[], path = 'app/File.php'): FileDefinition {
  return { path, contextLineCount: 1, diff: ['@@', ...rows].join('\n') };
}

export function buildIssueDefinition(
  lineSelectors: IssueDefinition['lineSelectors'],
  ...fix: FileDefinition[]
): IssueDefinition {
  return {
    id: 'issue',
    category: 'bug',
    tag: 'Logic error',
    lineSelectors,
    title: 'A title',
    explanation: 'An explanation',
    detectionHint: 'A hint',
    reviewComment: 'A comment',
    glossaryIds: [],
    fix,
  };
}

export function compileDefinition(overrides: Partial<ProblemDefinition>) {
  const definition: ProblemDefinition = {
    level: 'beginner',
    frameworkArea: 'Controller',
    topic: 'xss',
    title: 'A title',
    description: 'A description',
    verdictSummary: 'A summary',
    files: [],
    issues: [],
    safeLines: [],
    safeLinesAfterFix: [],
    glossaryIds: [],
    ...overrides,
  };
  return compileProblem(definition, 'laravel-99');
}
