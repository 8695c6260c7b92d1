import { z } from 'zod';

import type { GlossaryTerm } from '@/domain/content-schema';

import { codeSampleSchema, compileCodeSample } from './code-sample';
import { proseSchema } from './prose-schema';
import type { Tokenizer } from './tokenizer';
import { compileYamlFile } from './yaml-file';

const termDefinitionSchema = z.strictObject({
  term: z.string().min(1),
  definition: proseSchema,
  codeExample: codeSampleSchema.optional(),
});

export function compileGlossaryTermFile(filePath: string, tokenize: Tokenizer): GlossaryTerm {
  return compileYamlFile(filePath, termDefinitionSchema, ({ codeExample, ...fields }, id) => ({
    id,
    ...fields,
    codeExample: codeExample && compileCodeSample(codeExample, tokenize),
  }));
}
