import { z } from 'zod';

import { CATEGORIES, FRAMEWORKS, LEVELS, TONES } from './taxonomy';

const textSchema = z.string().min(1);

const codeLineSchema = z.object({
  text: z.string(),
  /** The line's tokens, in the format of `encodeSyntaxTokens`. */
  syntax: z.string(),
});

const diffLineSchema = codeLineSchema.extend({
  lineId: z.string(),
  kind: z.enum(['add', 'del', 'ctx']),
  oldNo: z.number().nullable(),
  newNo: z.number().nullable(),
});

const diffFileSchema = z.object({ path: textSchema, lines: z.array(diffLineSchema).min(1) });

const issueSchema = z.object({
  issueId: textSchema,
  /** A flag on any of these lines counts. The first one is shown when the issue is missed. */
  lineIds: z.tuple([textSchema], textSchema),
  category: z.enum(CATEGORIES),
  tag: textSchema,
  title: textSchema,
  explanation: textSchema,
  detectionHint: textSchema,
  reviewComment: textSchema,
  /** Each line carries its path, because one fix can change several files. */
  fixDiff: z.array(diffLineSchema.extend({ path: z.string() })).min(1),
  glossaryIds: z.array(textSchema),
});

const safeLineSchema = z.object({ lineId: textSchema, reason: textSchema });

export const problemSchema = z
  .object({
    id: textSchema,
    framework: z.enum(FRAMEWORKS),
    level: z.enum(LEVELS),
    frameworkArea: textSchema,
    topic: textSchema,
    title: textSchema,
    description: textSchema,
    verdictSummary: textSchema,
    estMinutes: z.int().min(2).max(3),
    files: z.array(diffFileSchema).min(1),
    issues: z.array(issueSchema),
    safeLines: z.array(safeLineSchema),
    /** Terms that the safe lines' reasons use. */
    glossaryIds: z.array(textSchema),
  })
  .refine(({ files, issues, safeLines }) => {
    const lineIds = new Set(files.flatMap((file) => file.lines.map((line) => line.lineId)));
    return (
      issues.every((issue) => issue.lineIds.every((lineId) => lineIds.has(lineId))) &&
      safeLines.every((safeLine) => lineIds.has(safeLine.lineId))
    );
  }, 'issues and safeLines must refer to a lineId in files');

export const glossaryTermSchema = z.object({
  id: textSchema,
  term: textSchema,
  definition: textSchema,
  codeExample: z.array(codeLineSchema).optional(),
});

export const wordingOptionSchema = z.strictObject({
  text: textSchema,
  tone: z.enum(TONES),
  note: textSchema,
});

export const wordingItemSchema = z.object({
  id: textSchema,
  framework: z.enum(FRAMEWORKS),
  category: z.enum(CATEGORIES),
  snippet: textSchema,
  snippetLines: z.array(diffLineSchema).min(1),
  issueText: textSchema,
  options: z.array(wordingOptionSchema).length(TONES.length),
});

const topicExampleSchema = z.object({ caption: textSchema, lines: z.array(codeLineSchema) });

export const topicSchema = z.object({
  id: textSchema,
  name: textSchema,
  tagline: textSchema,
  icon: z.enum([
    'arrow-switch',
    'checklist',
    'code',
    'database',
    'eye-closed',
    'git-commit',
    'iterations',
    'key',
    'paintbrush',
    'paper-airplane',
    'sync',
    'table',
    'tools',
    'versions',
  ]),
  /** Selects the icon's colour. */
  category: z.enum(CATEGORIES),
  isCore: z.boolean(),
  summary: textSchema,
  examplePairs: z.array(
    z.object({
      framework: z.enum(FRAMEWORKS),
      flawed: topicExampleSchema,
      correct: topicExampleSchema,
    }),
  ),
  checklist: z.array(textSchema).min(1),
});

export const sampleDiffsSchema = z.object({
  onboarding: z.array(diffLineSchema),
  fontSizePreview: z.array(diffLineSchema),
});

export type CodeLine = z.infer<typeof codeLineSchema>;
export type DiffLine = z.infer<typeof diffLineSchema>;
export type DiffFile = z.infer<typeof diffFileSchema>;
export type Issue = z.infer<typeof issueSchema>;
export type SafeLine = z.infer<typeof safeLineSchema>;
export type Problem = z.infer<typeof problemSchema>;
export type GlossaryTerm = z.infer<typeof glossaryTermSchema>;
export type WordingOption = z.infer<typeof wordingOptionSchema>;
export type WordingItem = z.infer<typeof wordingItemSchema>;
export type TopicExample = z.infer<typeof topicExampleSchema>;
export type Topic = z.infer<typeof topicSchema>;
export type SampleDiffs = z.infer<typeof sampleDiffsSchema>;
