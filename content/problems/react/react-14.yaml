level: intermediate
frameworkArea: Hooks
topic: effect-dependencies
title: Add a countdown to the quiz
description: >-
  Practice quizzes now count down while the student answers, and open the results when time is up.
  They are ungraded and taken once per page load, so an approximate timer in the browser is enough.
  Our existing `Clock` displays the seconds it is given and calls `onExpire` when they reach zero.
verdictSummary: >-
  The countdown loses one second and then freezes, so time never runs out. Two quiz phases are also
  written as bare numbers.
files:
  - path: src/quiz/phase.ts
    diff: |
      @@
       export enum Phase {
         Intro = 1,
         Answering = 2,
         Results = 3,
       }
  - path: src/quiz/Quiz.tsx
    contextLineCount: 1
    diff: |
      @@
       import { useEffect, useState } from 'react';
       import { MS_PER_SECOND } from '../time';
       import { Clock, Page } from '../ui';
       import { Phase } from './phase';
       import { QuizBody } from './QuizBody';
       import type { PracticeQuiz } from './types';

       interface Props {
         quiz: PracticeQuiz;
       }

       export function Quiz({ quiz }: Props) {
      =  const [phase, setPhase] =
           useState<Phase>(Phase.Intro);
      +  const [secondsLeft, setSecondsLeft] =
      +    useState<number>(quiz.durationSeconds);
      +  const isRunning = phase === 2;
      +
      +  useEffect(() => {
      +    if (!isRunning) return;
      +    const intervalId = setInterval(() => {
      +      setSecondsLeft(secondsLeft - 1);
      +    }, MS_PER_SECOND);
      +    return () => clearInterval(intervalId);
      +  }, [isRunning]);

      =  return (
           <Page title={quiz.title}>
      +      {isRunning && (
      +        <Clock
      +          seconds={secondsLeft}
      +          onExpire={() => setPhase(3)}
      +        />
      +      )}
             <QuizBody
      =        quiz={quiz}
      =        phase={phase}
      =        onPhaseChange={setPhase}
      =      />
           </Page>
         );
       }
issues:
  - id: interval-reads-stale-seconds
    category: bug
    tag: Effect dependencies
    lineSelectors:
      - 'secondsLeft - 1'
      - '}, [isRunning]);'
      - 'setInterval('
      - 'useEffect(() => {'
      - 'const [secondsLeft'
    title: The countdown drops once and then stops
    explanation: >-
      The interval's callback keeps the `secondsLeft` of the render that started it, and the effect
      does not run again while `isRunning` stays true. In a 60-second quiz, every tick computes
      60 - 1. The clock shows 59 from then on and never reaches zero.
    detectionHint: A timer callback that reads state which is not among the effect's dependencies.
    reviewComment: >-
      Every tick subtracts from the starting `secondsLeft`, so the clock freezes after one second. An
      updater function would receive the current value without restarting the interval.
    glossaryIds: [stale-closure, updater-function, dependency-array]
    fix:
      - path: src/quiz/Quiz.tsx
        diff: |
          @@
          -      setSecondsLeft(secondsLeft - 1);
          +      setSecondsLeft((seconds) => seconds - 1);
  - id: phases-as-numbers
    category: readability
    tag: Magic number
    lineSelectors: ['phase === 2', 'setPhase(3)']
    title: Two quiz phases are written as 2 and 3
    explanation: >-
      Both numbers are correct, but a reader has to open `phase.ts` to learn that `setPhase(3)` shows
      the results. A search for `Phase.Results` also misses this way of ending a quiz. The enum
      already has a name for each value.
    detectionHint: A bare number that stands for a state or a kind, not for an amount.
    reviewComment: >-
      I had to look up what 2 and 3 mean here. Could these be `Phase.Answering` and `Phase.Results`,
      like `Phase.Intro` above?
    glossaryIds: [magic-number, enum]
    fix:
      - path: src/quiz/Quiz.tsx
        diff: |
          @@
          -  const isRunning = phase === 2;
          +  const isRunning = phase === Phase.Answering;
          @@
          -          onExpire={() => setPhase(3)}
          +          onExpire={() => setPhase(Phase.Results)}
safeLines:
  - lineSelector: 'if (!isRunning) return;'
    reason: This path starts no interval, so it has no cleanup to return.
  - lineSelector: '{isRunning && ('
    reason: '`isRunning` is a boolean, so React renders nothing when it is false.'
