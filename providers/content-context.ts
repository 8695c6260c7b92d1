import { createContext } from 'react';

import type { Content } from '@/data/content-loader';
import type { Problem } from '@/domain/content-schema';

import { useRequiredContext } from './use-required-context';

export const ContentContext = createContext<Content | null>(null);

export function useContent(): Content {
  return useRequiredContext(ContentContext, 'ContentContext');
}

export function useProblem(problemId: string): Problem {
  const problem = useContent().problems.find(({ id }) => id === problemId);
  if (!problem) throw new Error(`Content has no problem with id "${problemId}"`);
  return problem;
}
