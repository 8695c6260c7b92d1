import { useState } from 'react';

import type { Problem, Topic } from '@/domain/content-schema';
import { getLevelProblems, getTopicProblems } from '@/domain/problem-selection';
import { getProblemStates, type ProblemState } from '@/domain/progress';
import type { Framework, Level } from '@/domain/taxonomy';
import { useContent } from '@/providers/content-context';
import { useProgress } from '@/providers/progress-provider';

interface LevelProblemsScreenState {
  levelStates: ProblemState[];
  levelTopics: Topic[];
  visibleProblems: Problem[];
  selectedTopicId: string | null;
  selectTopic: (topicId: string | null) => void;
}

export function useLevelProblemsScreen(
  framework: Framework,
  level: Level,
): LevelProblemsScreenState {
  const { problems, topics } = useContent();
  const progress = useProgress();
  const [selectedTopicId, setSelectedTopicId] = useState<string | null>(null);
  const levelProblems = getLevelProblems(problems, framework, level);

  return {
    levelStates: getProblemStates(progress, levelProblems),
    levelTopics: topics.filter(({ id }) => levelProblems.some((problem) => problem.topic === id)),
    visibleProblems: selectedTopicId
      ? getTopicProblems(levelProblems, selectedTopicId)
      : levelProblems,
    selectedTopicId,
    selectTopic: setSelectedTopicId,
  };
}
