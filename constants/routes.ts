import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Flag } from '@/domain/flags';
import type { ProblemSequence } from '@/domain/problem-selection';
import type { Framework, Level } from '@/domain/taxonomy';

export type TabParamList = {
  Home: undefined;
  Library: undefined;
  Stats: undefined;
  Settings: undefined;
};

export interface ReviewParams {
  problemId: string;
  sequence: ProblemSequence;
}

export interface ResultParams extends ReviewParams {
  flags: Flag[];
}

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList>;
  LevelProblems: { framework: Framework; level: Level };
  MissedProblems: undefined;
  TagProblems: { tag: string };
  Topic: { topicId: string };
  Review: ReviewParams;
  Result: ResultParams;
  Answers: ResultParams;
  Explanation: ResultParams;
  SequenceEnd: { sequence: ProblemSequence };
  WordingQuiz: undefined;
  Scoring: undefined;
  About: undefined;
  License: { licenseId: 'openFont' | 'mit' };
};

export type RouteProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
