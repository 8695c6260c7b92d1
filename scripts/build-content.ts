import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { checkStructure } from './checks/structure-check';
import { AuthoringError } from './content/authoring-error';
import { compileGlossaryTermFile } from './content/compile-glossary-term';
import { compileProblemFile } from './content/compile-problem';
import { compileSampleDiffsFile } from './content/compile-sample-diffs';
import { compileTopicFiles } from './content/compile-topics';
import { compileWordingItemFile } from './content/compile-wording-item';
import { CONTENT_DIRECTORY, listContentFiles, listKnownIds } from './content/content-directory';
import { createShikiTokenizer } from './content/shiki-tokenizer';
import { runCommand } from './run-command';

const OUTPUT_DIRECTORY = path.join(CONTENT_DIRECTORY, 'generated');
const SAMPLE_DIFFS_PATH = path.join(CONTENT_DIRECTORY, 'sample-diffs.yaml');

/** Compiles content/ to JSON. Nothing is written unless every file compiles. */
async function buildContent(): Promise<void> {
  const tokenize = await createShikiTokenizer();

  const problems = listContentFiles('problems').map(
    (filePath) => compileProblemFile(filePath, tokenize).problem,
  );
  const knownIds = listKnownIds();
  const findings = problems.flatMap((problem) => checkStructure(problem, knownIds));
  if (findings.length > 0) throw new AuthoringError(findings.join('\n'));

  const outputs = {
    'problems.json': problems,
    'topics.json': compileTopicFiles(listContentFiles('topics'), tokenize),
    'glossary.json': listContentFiles('glossary')
      .map((filePath) => compileGlossaryTermFile(filePath, tokenize))
      .sort((first, second) => first.term.localeCompare(second.term, 'en')),
    'wording-items.json': listContentFiles('wording-items').map((filePath) =>
      compileWordingItemFile(filePath, tokenize),
    ),
    'sample-diffs.json': compileSampleDiffsFile(SAMPLE_DIFFS_PATH, tokenize),
  };

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, value] of Object.entries(outputs)) {
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), JSON.stringify(value));
  }
  console.log(`Built ${problems.length} problems into content/generated.`);
}

runCommand(buildContent);
