import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Columns } from '@/components/layout/columns';
import { Deferred } from '@/components/layout/deferred';
import { ScreenScrollView } from '@/components/layout/screen-scroll-view';
import { TabScreen } from '@/components/layout/tab-screen';
import { LevelList } from '@/components/problems/level-list';
import { FeaturedCard } from '@/components/ui/featured-card';
import { Section } from '@/components/ui/section';
import { FRAMEWORK_LABELS } from '@/constants/labels';
import { FRAMEWORKS } from '@/domain/taxonomy';

import { EmptyChartCard } from '../components/empty-chart-card';
import { MostMissedSection } from '../components/most-missed-section';
import { RadarChart } from '../components/radar-chart';
import { StatTile } from '../components/stat-tile';
import { useStatsScreen } from '../hooks/use-stats-screen';

function StatsContent(): ReactNode {
  const stats = useStatsScreen();
  const wordingTile = (
    <StatTile label="Wording quiz accuracy" ratio={stats.wordingAccuracy} format="percentage" />
  );

  if (!stats.hasAttempts) {
    return (
      <ScreenScrollView>
        <EmptyChartCard accuracies={stats.categoryAccuracies} />
        {stats.wordingAccuracy.total > 0 && <View>{wordingTile}</View>}
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      <FeaturedCard label="Accuracy by category">
        <RadarChart accuracies={stats.categoryAccuracies} />
      </FeaturedCard>
      <Columns minColumnWidth={96}>
        <StatTile label="Clean PRs approved" ratio={stats.approvalAccuracy} format="fraction" />
        <StatTile label="Flags that were real" ratio={stats.flagPrecision} format="percentage" />
        {wordingTile}
      </Columns>
      <MostMissedSection tags={stats.mostMissedTags} />
      {FRAMEWORKS.map((framework) => (
        <Section key={framework} title={`Solved · ${FRAMEWORK_LABELS[framework]}`}>
          <LevelList framework={framework} />
        </Section>
      ))}
    </ScreenScrollView>
  );
}

export function StatsScreen(): ReactNode {
  return (
    <TabScreen title="Stats">
      <Deferred>
        <StatsContent />
      </Deferred>
    </TabScreen>
  );
}
