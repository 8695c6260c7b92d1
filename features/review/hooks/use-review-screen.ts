import type { LinePressHandler } from '@/components/code/diff-cell-props';
import type { LineMarkers } from '@/components/code/diff-rows';
import type { ReviewParams } from '@/constants/routes';
import type { Problem } from '@/domain/content-schema';
import { useProblem } from '@/providers/content-context';

import { useFlags } from './use-flags';
import { useLeaveConfirmation, type LeaveConfirmation } from './use-leave-confirmation';
import { useSubmission, type SubmissionStatus } from './use-submission';

interface ReviewScreenState {
  problem: Problem;
  markers: LineMarkers;
  flagCount: number;
  selectedLineId: string | null;
  submissionStatus: SubmissionStatus;
  leaveConfirmation: LeaveConfirmation | null;
  editFlag: LinePressHandler;
  submitReview: () => void;
}

export function useReviewScreen({ problemId, sequence }: ReviewParams): ReviewScreenState {
  const problem = useProblem(problemId);
  const { status, isSubmittedRef, submitFlags } = useSubmission(problem, sequence);
  const { flags, selectedLineId, editFlag } = useFlags(isSubmittedRef);

  return {
    problem,
    markers: Object.fromEntries(flags.map((flag) => [flag.lineId, flag.category])),
    flagCount: flags.length,
    selectedLineId,
    submissionStatus: status,
    leaveConfirmation: useLeaveConfirmation(status === 'saving'),
    editFlag,
    submitReview: () => void submitFlags(flags),
  };
}
