import { z } from 'zod';

import type { DiffLine, SampleDiffs } from '@/domain/content-schema';

import { parseDiffBlock } from './diff-block';
import { annotateRows, createDiffLines } from './hunks';
import { LANGUAGES, type Tokenizer } from './tokenizer';
import { compileYamlFile } from './yaml-file';

const sampleSchema = z.strictObject({ language: z.enum(LANGUAGES), diff: z.string() });
const samplesSchema = z.strictObject({ onboarding: sampleSchema, fontSizePreview: sampleSchema });

function compileSample(sample: z.infer<typeof sampleSchema>, tokenize: Tokenizer): DiffLine[] {
  const rows = parseDiffBlock(sample.diff).flat();
  return createDiffLines(annotateRows(rows, sample.language, tokenize));
}

export function compileSampleDiffsFile(filePath: string, tokenize: Tokenizer): SampleDiffs {
  return compileYamlFile(filePath, samplesSchema, ({ onboarding, fontSizePreview }) => ({
    onboarding: compileSample(onboarding, tokenize),
    fontSizePreview: compileSample(fontSizePreview, tokenize),
  }));
}
