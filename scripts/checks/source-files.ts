import { REVISIONS, type CompiledProblem, type Revision } from '../content/compile-problem';
import { getLanguage, type Language } from '../content/tokenizer';

export interface SourceFile extends Omit<CompiledProblem, 'sourceTrees'> {
  revision: Revision;
  path: string;
  text: string;
}

/** Lists both revisions of every file in `language`. */
export function listSourceFiles(problems: CompiledProblem[], language: Language): SourceFile[] {
  return problems.flatMap(({ sourceTrees, ...answerKey }) =>
    REVISIONS.flatMap((revision) =>
      Object.entries(sourceTrees[revision])
        .filter(([path]) => getLanguage(path) === language)
        .map(([path, lines]) => ({ ...answerKey, revision, path, text: lines.join('\n') })),
    ),
  );
}

export function formatFinding({ problem, revision, path }: SourceFile, message: string): string {
  return `${problem.id}.yaml: ${revision} source of "${path}": ${message}`;
}
