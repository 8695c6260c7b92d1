import { z } from 'zod';

import type { CodeLine } from '@/domain/content-schema';

import { MAX_COLUMN_COUNT } from './curriculum';
import { createCodeLine } from './hunks';
import { LANGUAGES, type Tokenizer } from './tokenizer';

export const codeSampleSchema = z.strictObject({
  language: z.enum(LANGUAGES),
  code: z
    .string()
    .trim()
    .min(1)
    .refine(
      (code) => code.split('\n').every((line) => line.length <= MAX_COLUMN_COUNT),
      `a line is wider than ${MAX_COLUMN_COUNT} columns`,
    ),
});

export function compileCodeSample(
  { language, code }: z.infer<typeof codeSampleSchema>,
  tokenize: Tokenizer,
): CodeLine[] {
  return tokenize(code.split('\n'), language).map(createCodeLine);
}
