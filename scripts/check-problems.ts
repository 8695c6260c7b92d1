import { checkLintFindings } from './checks/lint-check';
import { checkPhpSyntax } from './checks/php-check';
import { checkStructure } from './checks/structure-check';
import { checkTypes } from './checks/type-check';
import { AuthoringError } from './content/authoring-error';
import { compileProblemFile } from './content/compile-problem';
import { listContentFiles, listKnownIds } from './content/content-directory';
import { runCommand } from './run-command';

/** Runs every content check on the problem files in `args`, or on all problems. */
async function checkProblems(args: string[]): Promise<void> {
  const filePaths = args.length > 0 ? args : listContentFiles('problems');
  const problems = filePaths.map((filePath) => compileProblemFile(filePath));
  const knownIds = listKnownIds();

  const findings = [
    ...problems.flatMap(({ problem }) => checkStructure(problem, knownIds)),
    ...checkPhpSyntax(problems),
    ...checkTypes(problems),
    ...checkLintFindings(problems),
  ];
  if (findings.length > 0) throw new AuthoringError(findings.join('\n'));
  console.log(`Problems checked: ${problems.length}. No findings.`);
}

runCommand(checkProblems);
