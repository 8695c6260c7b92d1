import type { ButtonAction } from '@/components/ui/button';
import type { Problem, Topic } from '@/domain/content-schema';
import { createSequence, findSuggestedProblem, getTopicProblems } from '@/domain/problem-selection';
import { isProblemLocked } from '@/domain/products';
import { getProblemStates, type ProblemState } from '@/domain/progress';
import { useOpenProblem } from '@/hooks/use-open-problem';
import { useContent } from '@/providers/content-context';
import { useProgress } from '@/providers/progress-provider';
import { usePurchases } from '@/providers/purchases-provider';

interface TopicScreenState {
  topic: Topic;
  problems: Problem[];
  states: ProblemState[];
  /** Null when the topic has no problem. */
  mainAction: ButtonAction | null;
}

export function useTopicScreen(topicId: string): TopicScreenState {
  const content = useContent();
  const progress = useProgress();
  const { ownedProductIds } = usePurchases();
  const openProblem = useOpenProblem();

  const topic = content.topics.find(({ id }) => id === topicId);
  if (!topic) throw new Error(`Content has no topic with id "${topicId}"`);
  const problems = getTopicProblems(content.problems, topicId);
  const states = getProblemStates(progress, problems);

  function createAction(label: string, problem: Problem | undefined): ButtonAction | null {
    if (!problem) return null;
    return { label, onPress: () => openProblem(problem, createSequence('topic', problems)) };
  }

  const isStarted = states.some((state) => state !== 'new');
  const suggestedProblem = findSuggestedProblem(problems, progress, ownedProductIds);
  const lockedProblem = problems.find((problem) => isProblemLocked(problem, ownedProductIds));
  const mainAction =
    createAction(isStarted ? 'Continue this topic' : 'Start this topic', suggestedProblem) ??
    createAction('Unlock the advanced problems', lockedProblem) ??
    createAction('Practice again', problems[0]);

  return { topic, problems, states, mainAction };
}
