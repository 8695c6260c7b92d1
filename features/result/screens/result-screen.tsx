import type { ReactNode } from 'react';

import { Columns } from '@/components/layout/columns';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { StackScreen } from '@/components/layout/stack-screen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ScoreSummary } from '@/components/ui/score-summary';
import type { RouteProps } from '@/constants/routes';
import { isCleanProblem } from '@/domain/scoring';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

import { FalseFlagSection } from '../components/false-flag-section';
import { IssueSection } from '../components/issue-section';
import { ResultLinks } from '../components/result-links';
import { SafeLineSection } from '../components/safe-line-section';
import { VerdictSection } from '../components/verdict-section';
import { useAttemptResult } from '../hooks/use-attempt-result';
import { summarizeResult } from '../result-summary';

export function ResultScreen({ route: { params } }: RouteProps<'Result'>): ReactNode {
  const { problem, result, retryProblem, openNextProblem } = useAttemptResult(params);
  const navigation = useStackNavigation();

  return (
    <StackScreen
      title="Result"
      headerLeft={
        <IconButton icon="home" label="Home" onPress={() => navigation.goToTab('Home')} />
      }
      headerRight={<IconButton icon="sync" label="Try again" onPress={retryProblem} />}
      footer={
        <Columns minColumnWidth={110}>
          <Button
            label="Explanation"
            variant={result.passed ? 'secondary' : 'primary'}
            onPress={() => navigation.push('Explanation', params)}
          />
          <Button
            label="Next problem"
            variant={result.passed ? 'primary' : 'secondary'}
            onPress={openNextProblem}
          />
        </Columns>
      }
    >
      <ScreenScrollView>
        <ScoreSummary
          score={result.score}
          maxScore={result.maxScore}
          label={result.passed ? 'Passed' : 'Not yet'}
          tint={result.passed ? 'success' : 'danger'}
          {...summarizeResult(result)}
        />
        <VerdictSection problem={problem} result={result} />
        <IssueSection problem={problem} result={result} />
        <FalseFlagSection problem={problem} result={result} />
        {isCleanProblem(problem) && <SafeLineSection problem={problem} result={result} />}
        <ResultLinks params={params} topicId={problem.topic} />
      </ScreenScrollView>
    </StackScreen>
  );
}
