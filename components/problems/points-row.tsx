import type { ReactNode } from 'react';

import type { Indicator } from '@/constants/indicators';
import { formatPoints } from '@/domain/format';

import { Icon } from '../ui/icon';
import { RowContent } from '../ui/row-content';
import { Text } from '../ui/text';

export interface PointsRowProps {
  title: string;
  subtitle: string;
  indicator: Indicator;
  points: number;
}

export function PointsRow({ title, subtitle, indicator, points }: PointsRowProps): ReactNode {
  return (
    <RowContent
      title={title}
      subtitle={subtitle}
      leading={<Icon name={indicator.icon} size={20} color={indicator.tint} />}
      trailing={
        <Text variant="heading" color={indicator.tint}>
          {formatPoints(points)}
        </Text>
      }
    />
  );
}
