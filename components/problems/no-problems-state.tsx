import type { ReactNode } from 'react';

import { EmptyState, EmptyStateIcon } from '../ui/empty-state';

/** Shown where every problem failed validation at load. */
export function NoProblemsState(): ReactNode {
  return (
    <EmptyState
      graphic={<EmptyStateIcon icon="alert" tint="warning" />}
      title="These problems didn’t load"
      message="Your progress is safe. Update Second Look to get them back."
    />
  );
}
