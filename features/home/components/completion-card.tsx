import type { ReactNode } from 'react';

import { FRAMEWORK_LABELS } from '@/constants/labels';
import type { Framework } from '@/domain/taxonomy';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useOpenSheet } from '@/providers/sheet-context';

import { ActionCard } from './action-card';

interface CompletionCardProps {
  framework: Framework;
  lockedCount: number;
}

/** Replaces the suggestion once every unlocked problem of `framework` is passed. */
export function CompletionCard({ framework, lockedCount }: CompletionCardProps): ReactNode {
  const openSheet = useOpenSheet();
  const { goToTab } = useStackNavigation();

  if (lockedCount > 0) {
    return (
      <ActionCard
        label="All caught up"
        title={`Every free ${FRAMEWORK_LABELS[framework]} problem passed`}
        subtitle={`The advanced pack has ${lockedCount} more.`}
        action={{ label: 'See the advanced pack', onPress: () => openSheet({ name: 'store' }) }}
      />
    );
  }
  return (
    <ActionCard
      label="All caught up"
      title={`Every ${FRAMEWORK_LABELS[framework]} problem passed`}
      subtitle="Replay any of them from the levels below."
      action={{ label: 'See your stats', onPress: () => goToTab('Stats') }}
    />
  );
}
