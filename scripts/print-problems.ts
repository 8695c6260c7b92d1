import { parseArgs } from 'node:util';

import type { DiffFile, Problem } from '@/domain/content-schema';
import { countHiddenLines, DIFF_SIGNS, getFixFiles, getLineNumber } from '@/domain/diff';

import { compileProblemFile } from './content/compile-problem';
import { listContentFiles } from './content/content-directory';
import { runCommand } from './run-command';

function formatFile({ path, lines }: DiffFile): string[] {
  const rows = lines.flatMap((line, index) => {
    const lineNumber = String(getLineNumber(line)).padStart(3);
    const row = `${line.lineId.padEnd(4)}${lineNumber} ${DIFF_SIGNS[line.kind]} ${line.text}`;
    const hiddenLineCount = countHiddenLines(lines[index - 1], line);
    return hiddenLineCount > 0 ? [`          ... ${hiddenLineCount} unchanged lines`, row] : [row];
  });
  return ['', `--- ${path}`, ...rows];
}

function formatLearnerView(problem: Problem): string[] {
  return [
    `=== ${problem.id} (${problem.level}, ${problem.frameworkArea})`,
    problem.title,
    problem.description,
    ...problem.files.flatMap(formatFile),
  ];
}

function formatAnswerKey({ issues, safeLines }: Problem): string[] {
  return [
    ...issues.flatMap((issue) => [
      '',
      `Issue on ${issue.lineIds.join(', ')} (${issue.category}): ${issue.title}`,
      ...getFixFiles(issue).flatMap(formatFile),
    ]),
    '',
    ...safeLines.map(({ lineId, reason }) => `Safe line ${lineId}: ${reason}`),
  ];
}

/** Prints the problem files in `args`, or all problems, as a learner sees them. */
async function printProblems(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    options: { key: { type: 'boolean' } },
    allowPositionals: true,
  });
  for (const filePath of positionals.length > 0 ? positionals : listContentFiles('problems')) {
    const { problem } = compileProblemFile(filePath);
    const rows = [...formatLearnerView(problem), ...(values.key ? formatAnswerKey(problem) : [])];
    console.log(`${rows.join('\n')}\n`);
  }
}

runCommand(printProblems);
