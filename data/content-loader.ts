import type { z } from 'zod';

import {
  glossaryTermSchema,
  problemSchema,
  sampleDiffsSchema,
  topicSchema,
  wordingItemSchema,
  type GlossaryTerm,
  type Problem,
  type SampleDiffs,
  type Topic,
  type WordingItem,
} from '@/domain/content-schema';

/** The output of the content build, before validation. */
export interface RawContent {
  problems: unknown[];
  topics: unknown[];
  glossary: unknown[];
  wordingItems: unknown[];
  sampleDiffs: unknown;
}

export interface Content {
  problems: Problem[];
  topics: Topic[];
  glossary: GlossaryTerm[];
  wordingItems: WordingItem[];
  sampleDiffs: SampleDiffs;
}

function parseValidRecords<Value>(schema: z.ZodType<Value>, records: unknown[]): Value[] {
  return records.flatMap((record) => {
    const result = schema.safeParse(record);
    return result.success ? [result.data] : [];
  });
}

/** Validates each record separately, so that a corrupt one is hidden and the rest stay usable. */
export function loadContent(rawContent: RawContent): Content {
  return {
    problems: parseValidRecords(problemSchema, rawContent.problems),
    topics: parseValidRecords(topicSchema, rawContent.topics),
    glossary: parseValidRecords(glossaryTermSchema, rawContent.glossary),
    wordingItems: parseValidRecords(wordingItemSchema, rawContent.wordingItems),
    sampleDiffs: sampleDiffsSchema.parse(rawContent.sampleDiffs),
  };
}
