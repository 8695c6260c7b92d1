import type { ReactNode } from 'react';

import { EmptyState, EmptyStateIcon } from '@/components/ui/empty-state';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

export function NoMissedProblemsState(): ReactNode {
  const { goToTab } = useStackNavigation();
  return (
    <EmptyState
      graphic={<EmptyStateIcon icon="goal" tint="success" />}
      title="No weak spots left"
      message="You have passed every problem that you once missed."
      action={{ label: 'Back to Home', onPress: () => goToTab('Home') }}
    />
  );
}
