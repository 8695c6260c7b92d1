import type { ReactNode } from 'react';

import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { StackScreen } from '@/components/layout/stack-screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { RouteProps } from '@/constants/routes';
import { isCleanProblem } from '@/domain/scoring';

import { BookmarkButton } from '../components/bookmark-button';
import { FalseFlagSection } from '../components/false-flag-section';
import { IssueExplanation } from '../components/issue-explanation';
import { SafeLineSection } from '../components/safe-line-section';
import { TermSection } from '../components/term-section';
import { VerdictSection } from '../components/verdict-section';
import { useAttemptResult } from '../hooks/use-attempt-result';

export function ExplanationScreen({ route }: RouteProps<'Explanation'>): ReactNode {
  const { problem, result, openNextProblem } = useAttemptResult(route.params);

  return (
    <StackScreen
      title="Explanation"
      headerRight={<BookmarkButton problem={problem} />}
      footer={<Button label="Next problem" onPress={openNextProblem} />}
    >
      <ScreenScrollView>
        {isCleanProblem(problem) && (
          <Text variant="title" role="heading">
            {problem.title}
          </Text>
        )}
        <VerdictSection problem={problem} result={result} />
        {result.issueResults.map((issueResult, index) => (
          <IssueExplanation
            key={issueResult.issue.issueId}
            issueResult={issueResult}
            issueNumber={index + 1}
            issueCount={problem.issues.length}
          />
        ))}
        <FalseFlagSection problem={problem} result={result} />
        <SafeLineSection problem={problem} result={result} />
        <TermSection glossaryIds={problem.glossaryIds} />
      </ScreenScrollView>
    </StackScreen>
  );
}
