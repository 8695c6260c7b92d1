import type { ReactNode } from 'react';

import { CloseButton } from '@/components/layout/close-button';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { StackScreen } from '@/components/layout/stack-screen';
import type { RouteProps } from '@/constants/routes';

import { LeaveDialog } from '../components/leave-dialog';
import { PullRequestFiles } from '../components/pull-request-files';
import { PullRequestHeader } from '../components/pull-request-header';
import { ReviewActions } from '../components/review-actions';
import { ReviewTimer } from '../components/review-timer';
import { useReviewScreen } from '../hooks/use-review-screen';

export function ReviewScreen({ route }: RouteProps<'Review'>): ReactNode {
  const review = useReviewScreen(route.params);
  const { problem, flagCount, leaveConfirmation } = review;

  return (
    <StackScreen
      title="Review"
      headerLeft={<CloseButton />}
      headerRight={<ReviewTimer />}
      footer={
        <ReviewActions
          flagCount={flagCount}
          status={review.submissionStatus}
          onSubmit={review.submitReview}
        />
      }
    >
      <ScreenScrollView isEdgeToEdge>
        <PullRequestHeader problem={problem} />
        <PullRequestFiles
          files={problem.files}
          markers={review.markers}
          selectedLineId={review.selectedLineId}
          onPressLine={review.editFlag}
        />
      </ScreenScrollView>

      {leaveConfirmation && <LeaveDialog flagCount={flagCount} {...leaveConfirmation} />}
    </StackScreen>
  );
}
