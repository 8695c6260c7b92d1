import type { Category, Framework, Level } from '@/domain/taxonomy';

export const MAX_COLUMN_COUNT = 60;
export const MAX_ISSUE_LINE_COUNT = 5;

export const FRAMEWORK_AREAS: Record<Framework, string[]> = {
  laravel: ['Controller', 'Eloquent', 'FormRequest', 'Blade', 'Migration'],
  react: ['Components', 'Hooks', 'State management', 'API calls', 'Forms'],
};

/** A tag belongs to one category, so that the same mistake is never scored two ways. */
export const CATEGORY_TAGS: Record<Category, string[]> = {
  bug: [
    'Transactions',
    'Effect dependencies',
    'Effect cleanup',
    'Race condition',
    'Validation rule',
    'Schema change',
    'Error handling',
    'Logic error',
    'State mutation',
    'Stale state',
    'Component identity',
    'Form submission',
  ],
  performance: ['N+1', 'Missing index', 'Over-fetching', 'Render cost', 'Request waterfall'],
  security: ['SQL injection', 'XSS', 'Authorization', 'Mass assignment', 'Data exposure'],
  readability: ['Unclear name', 'Magic number', 'Deep nesting', 'Dead code'],
  design: ['Duplicated logic', 'Mixed responsibilities', 'Tight coupling', 'Redundant state'],
};

export type CountRange = [min: number, max: number];

interface LevelRules {
  estMinutes: number;
  lineCount: CountRange;
  /** Applies to flawed problems. */
  issueCount: CountRange;
}

export const LEVEL_RULES: Record<Level, LevelRules> = {
  beginner: { estMinutes: 2, lineCount: [12, 25], issueCount: [1, 1] },
  intermediate: { estMinutes: 3, lineCount: [20, 40], issueCount: [2, 2] },
  advanced: { estMinutes: 3, lineCount: [35, 60], issueCount: [3, 4] },
};
