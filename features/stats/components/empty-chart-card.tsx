import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { useSuggestedProblem } from '@/hooks/use-suggested-problem';

import { RadarChart } from './radar-chart';
import type { CategoryAccuracy } from '../hooks/use-stats-screen';

export function EmptyChartCard({ accuracies }: { accuracies: CategoryAccuracy[] }): ReactNode {
  const suggestion = useSuggestedProblem();
  return (
    <Card>
      <EmptyState
        graphic={<RadarChart accuracies={accuracies} />}
        title="Solve a problem to see your chart."
        message="Each review fills in what you catch and what slips past."
        action={suggestion && { label: 'Start a review', onPress: suggestion.startReview }}
      />
    </Card>
  );
}
