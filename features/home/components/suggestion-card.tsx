import type { ReactNode } from 'react';

import { LEVEL_LABELS } from '@/constants/labels';
import { formatCount } from '@/domain/format';
import type { Suggestion } from '@/hooks/use-suggested-problem';

import { ActionCard } from './action-card';

export function SuggestionCard({ problem, startReview }: Suggestion): ReactNode {
  const fileCount = formatCount(problem.files.length, 'file');
  return (
    <ActionCard
      label="Up next"
      title={problem.title}
      subtitle={`${LEVEL_LABELS[problem.level]} · ${fileCount} · about ${problem.estMinutes} min`}
      action={{ label: 'Start review', onPress: startReview }}
    />
  );
}
