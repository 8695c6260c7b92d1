import type { ReactNode } from 'react';

import { Columns } from '@/components/layout/columns';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { TabScreen } from '@/components/layout/tab-screen';
import { LevelList } from '@/components/problems/level-list';
import { NoProblemsState } from '@/components/problems/no-problems-state';
import { Badge } from '@/components/ui/badge';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { FRAMEWORK_LABELS } from '@/constants/labels';
import { FRAMEWORKS } from '@/domain/taxonomy';

import { AdBanner } from '../components/ad-banner';
import { CompletionCard } from '../components/completion-card';
import { ShortcutCard } from '../components/shortcut-card';
import { SuggestionCard } from '../components/suggestion-card';
import { useHomeScreen } from '../hooks/use-home-screen';

export function HomeScreen(): ReactNode {
  const home = useHomeScreen();
  const { framework, suggestion, missedCount } = home;
  const totalLabel = `${home.passedCount} of ${home.problemCount}`;

  return (
    <TabScreen
      title="Second Look"
      headerRight={<Badge label={totalLabel} icon="check" tint="primary" />}
    >
      <ScreenScrollView>
        <SegmentedControl
          accessibilityLabel="Framework"
          values={FRAMEWORKS}
          labels={FRAMEWORK_LABELS}
          selectedValue={framework}
          onSelect={home.selectFramework}
        />
        {home.hasFrameworkProblems ? (
          <>
            {suggestion ? (
              <SuggestionCard {...suggestion} />
            ) : (
              <CompletionCard framework={framework} lockedCount={home.lockedCount} />
            )}
            <LevelList framework={framework} />
          </>
        ) : (
          <NoProblemsState />
        )}
        <Columns minColumnWidth={120}>
          <ShortcutCard
            label="Weak spots only"
            subtitle={missedCount > 0 ? `${missedCount} to try again` : 'No missed problems'}
            icon="goal"
            tint="danger"
            disabled={missedCount === 0}
            onPress={home.openMissedProblems}
          />
          <ShortcutCard
            label="Wording quiz"
            subtitle="Say it so they can act"
            icon="comment-discussion"
            tint="readability"
            disabled={!home.hasWordingItems}
            onPress={home.openWordingQuiz}
          />
        </Columns>
      </ScreenScrollView>
      <AdBanner />
    </TabScreen>
  );
}
