import { bundledContent } from '@/data/bundled-content';
import { loadContent } from '@/data/content-loader';

export const content = loadContent(bundledContent);

export function getProblem(problemId: string) {
  const problem = content.problems.find(({ id }) => id === problemId);
  if (!problem) throw new Error(`The bundled content has no problem "${problemId}"`);
  return problem;
}
