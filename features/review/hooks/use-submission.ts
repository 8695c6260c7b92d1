import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState, type RefObject } from 'react';

import type { Problem } from '@/domain/content-schema';
import type { Flag } from '@/domain/flags';
import type { ProblemSequence } from '@/domain/problem-selection';
import { scoreAttempt } from '@/domain/scoring';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useProgressActions } from '@/providers/progress-provider';

export type SubmissionStatus = 'editing' | 'saving' | 'failed';

interface SubmissionState {
  status: SubmissionStatus;
  /** True from the submitting tap onwards, before React has rendered the `saving` status. */
  isSubmittedRef: RefObject<boolean>;
  /** Stores the attempt and replaces the review with its result. No flags is an approval. */
  submitFlags: (flags: Flag[]) => Promise<void>;
}

export function useSubmission(problem: Problem, sequence: ProblemSequence): SubmissionState {
  const { recordAttempt } = useProgressActions();
  const navigation = useStackNavigation();
  const [startedAt] = useState(() => new Date());
  const [status, setStatus] = useState<SubmissionStatus>('editing');
  const isSubmittedRef = useRef(false);

  async function submitFlags(flags: Flag[]): Promise<void> {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    setStatus('saving');
    try {
      await recordAttempt({ problem, flags, startedAt });
    } catch {
      isSubmittedRef.current = false;
      setStatus('failed');
      return;
    }

    const { Success, Warning } = NotificationFeedbackType;
    void notificationAsync(scoreAttempt(problem, flags).passed ? Success : Warning);
    navigation.replace('Result', { problemId: problem.id, sequence, flags });
  }

  return { status, isSubmittedRef, submitFlags };
}
