import { z } from 'zod';

import { scoreAttempt, type AttemptResult } from '@/domain/scoring';
import { CATEGORIES } from '@/domain/taxonomy';

import { compileProblemFile } from './content/compile-problem';
import { getProblemPath } from './content/content-directory';
import { compileYamlFile } from './content/yaml-file';
import { runCommand } from './run-command';

/** Categories by lineId, by problem id. A problem with no lines is an approval. */
const answersSchema = z.record(z.string(), z.record(z.string(), z.enum(CATEGORIES)));

function listDisagreements({ issueResults, falseFlags }: AttemptResult): string[] {
  return [
    ...issueResults
      .filter(({ outcome }) => outcome !== 'hit')
      .map(({ issue, outcome }) => `${outcome} ${issue.issueId}`),
    ...falseFlags.map(({ lineId, category }) => `false flag ${lineId} (${category})`),
  ];
}

/** Scores the answer files of a blind solve, and prints each disagreement with the answer key. */
async function gradeAnswers(filePaths: string[]): Promise<void> {
  const answers = filePaths.flatMap((filePath) =>
    compileYamlFile(filePath, answersSchema, (answersById) => Object.entries(answersById)),
  );
  let passCount = 0;
  let agreementCount = 0;

  for (const [problemId, categories] of answers) {
    const { problem } = compileProblemFile(getProblemPath(problemId));
    const flags = Object.entries(categories).map(([lineId, category]) => ({ lineId, category }));
    const result = scoreAttempt(problem, flags);
    const disagreements = listDisagreements(result);

    if (result.passed) passCount += 1;
    if (disagreements.length === 0) {
      agreementCount += 1;
    } else {
      const verdict = result.passed ? 'passed' : 'failed';
      console.log(`${problemId} ${verdict}: ${disagreements.join(', ')}`);
    }
  }
  console.log(
    `Of ${answers.length} answers, ${passCount} pass and ${agreementCount} match the key.`,
  );
}

runCommand(gradeAnswers);
