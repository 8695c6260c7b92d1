import type { ReactNode } from 'react';

import type { Indicator } from '@/constants/indicators';
import type { ProblemState } from '@/domain/progress';

import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';

const STATE_INDICATORS: Record<ProblemState, Indicator> = {
  new: { label: 'new', icon: 'git-pull-request', tint: 'neutral' },
  passed: { label: 'passed', icon: 'check-circle-fill', tint: 'success' },
  missed: { label: 'missed', icon: 'x-circle-fill', tint: 'danger' },
};

interface ProblemRowProps {
  title: string;
  subtitle: string;
  state: ProblemState;
  isBookmarked: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function ProblemRow({
  state,
  isBookmarked,
  isLocked,
  ...props
}: ProblemRowProps): ReactNode {
  const { label, icon, tint } = STATE_INDICATORS[state];
  const details = [label, isBookmarked && 'bookmarked', isLocked && 'locked'];
  return (
    <ListRow
      {...props}
      accessibilityDetail={details.filter(Boolean).join(', ')}
      leading={<Icon name={icon} size={20} color={tint} />}
      trailing={
        <>
          {isBookmarked && <Icon name="bookmark-filled" size={16} color="warning" />}
          <Icon name={isLocked ? 'lock' : 'chevron-right'} />
        </>
      }
    />
  );
}
