import { z } from 'zod';

import { CATEGORIES, LEVELS } from '@/domain/taxonomy';

import { proseSchema } from './prose-schema';

const lineSelectorSchema = z.union([
  z.string().min(1),
  z.strictObject({ text: z.string().min(1), occurrence: z.int().min(1) }),
]);

const patchSchema = z.strictObject({ path: z.string().min(1), diff: z.string().min(1) });

const fileSchema = patchSchema.extend({
  contextLineCount: z
    .union([z.int().min(1), z.literal('all')], 'expected a positive integer or "all"')
    .default(3),
});

const issueSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected kebab-case'),
  category: z.enum(CATEGORIES),
  tag: z.string(),
  lineSelectors: z.array(lineSelectorSchema),
  title: proseSchema,
  explanation: proseSchema,
  detectionHint: proseSchema,
  reviewComment: proseSchema,
  glossaryIds: z.array(z.string()).min(1),
  fix: z.array(patchSchema).min(1),
});

export const problemDefinitionSchema = z.strictObject({
  level: z.enum(LEVELS),
  frameworkArea: z.string(),
  topic: z.string(),
  title: z.string().min(1),
  description: proseSchema,
  verdictSummary: proseSchema,
  files: z.array(fileSchema).min(1),
  issues: z.array(issueSchema),
  safeLines: z.array(z.strictObject({ lineSelector: lineSelectorSchema, reason: proseSchema })),
  /** Substrings of lines that still look suspect after a fix has made them safe. */
  safeLinesAfterFix: z.array(z.string().min(1)).default([]),
  glossaryIds: z.array(z.string()).default([]),
});

export type LineSelector = z.infer<typeof lineSelectorSchema>;
export type Patch = z.infer<typeof patchSchema>;
export type FileDefinition = z.infer<typeof fileSchema>;
export type IssueDefinition = z.infer<typeof issueSchema>;
export type ProblemDefinition = z.infer<typeof problemDefinitionSchema>;
