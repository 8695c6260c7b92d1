import type { ReactNode } from 'react';

import { DiffView } from '@/components/code/diff-view';
import { FileSection } from '@/components/code/file-section';
import { CloseButton } from '@/components/layout/close-button';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { StackScreen } from '@/components/layout/stack-screen';
import type { RouteProps } from '@/constants/routes';

import { LeaveDialog } from '../components/leave-dialog';
import { PullRequestHeader } from '../components/pull-request-header';
import { ReviewActions } from '../components/review-actions';
import { ReviewTimer } from '../components/review-timer';
import { useReviewScreen } from '../hooks/use-review-screen';

export function ReviewScreen({ route }: RouteProps<'Review'>): ReactNode {
  const { problem, markers, flagCount, hasSaveFailed, leaveConfirmation, editFlag, submitReview } =
    useReviewScreen(route.params);

  return (
    <StackScreen
      title="Review"
      headerLeft={<CloseButton />}
      headerRight={<ReviewTimer />}
      footer={
        <ReviewActions
          flagCount={flagCount}
          hasSaveFailed={hasSaveFailed}
          onSubmit={submitReview}
        />
      }
    >
      <ScreenScrollView isEdgeToEdge>
        <PullRequestHeader problem={problem} />
        {problem.files.map((file) => (
          <FileSection key={file.path} file={file}>
            <DiffView lines={file.lines} markers={markers} onPressLine={editFlag} />
          </FileSection>
        ))}
      </ScreenScrollView>
      {leaveConfirmation && <LeaveDialog flagCount={flagCount} {...leaveConfirmation} />}
    </StackScreen>
  );
}
