import { z } from 'zod';

import { topicSchema, type Topic, type TopicExample } from '@/domain/content-schema';
import { FRAMEWORKS } from '@/domain/taxonomy';

import { codeSampleSchema, compileCodeSample } from './code-sample';
import { proseSchema } from './prose-schema';
import type { Tokenizer } from './tokenizer';
import { compileYamlFile } from './yaml-file';

const exampleSchema = codeSampleSchema.extend({ caption: z.string().min(1) });

const topicDefinitionSchema = z.strictObject({
  ...topicSchema.omit({ id: true }).shape,
  sortOrder: z.int(),
  summary: proseSchema,
  examplePairs: z
    .array(
      z.strictObject({
        framework: z.enum(FRAMEWORKS),
        flawed: exampleSchema,
        correct: exampleSchema,
      }),
    )
    .min(1),
  checklist: z.array(proseSchema).min(1),
});

function compileExample(example: z.infer<typeof exampleSchema>, tokenize: Tokenizer): TopicExample {
  return { caption: example.caption, lines: compileCodeSample(example, tokenize) };
}

/** Returns the topics in ascending `sortOrder`. */
export function compileTopicFiles(filePaths: string[], tokenize: Tokenizer): Topic[] {
  return filePaths
    .map((filePath) =>
      compileYamlFile(filePath, topicDefinitionSchema, (definition, id) => ({ id, ...definition })),
    )
    .sort((first, second) => first.sortOrder - second.sortOrder)
    .map(({ sortOrder, examplePairs, ...fields }) => ({
      ...fields,
      examplePairs: examplePairs.map(({ framework, flawed, correct }) => ({
        framework,
        flawed: compileExample(flawed, tokenize),
        correct: compileExample(correct, tokenize),
      })),
    }));
}
