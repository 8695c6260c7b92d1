import { z } from 'zod';

import { wordingOptionSchema, type WordingItem } from '@/domain/content-schema';
import { CATEGORIES, TONES } from '@/domain/taxonomy';

import { codeSampleSchema } from './code-sample';
import { getFrameworkFromId } from './compile-problem';
import type { SourceRow } from './diff-block';
import { annotateRows, createDiffLines } from './hunks';
import { proseSchema } from './prose-schema';
import type { Tokenizer } from './tokenizer';
import { compileYamlFile } from './yaml-file';

const itemDefinitionSchema = z.strictObject({
  category: z.enum(CATEGORIES),
  snippet: codeSampleSchema,
  issueText: proseSchema,
  options: z
    .array(wordingOptionSchema.extend({ text: proseSchema, note: proseSchema }))
    .length(TONES.length)
    .refine(
      (options) => new Set(options.map((option) => option.tone)).size === options.length,
      'expected one option of each tone',
    ),
});

export function compileWordingItemFile(filePath: string, tokenize: Tokenizer): WordingItem {
  return compileYamlFile(filePath, itemDefinitionSchema, ({ snippet, ...fields }, id) => {
    const rows = snippet.code.split('\n').map((text): SourceRow => ({ kind: 'add', text }));
    return {
      id,
      framework: getFrameworkFromId(id),
      snippet: snippet.code,
      snippetLines: createDiffLines(annotateRows(rows, snippet.language, tokenize)),
      ...fields,
    };
  });
}
