import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { FALSE_FLAG_INDICATOR } from '@/constants/indicators';
import { getLineLocation } from '@/domain/diff';
import { FALSE_FLAG_PENALTY } from '@/domain/scoring';

import { formatFlagCategory, formatLineReferences } from '../result-labels';
import { getFalseFlagReason } from '../safe-lines';
import type { ResultSectionProps } from './result-section-props';
import { ScoredLine } from './scored-line';

export function FalseFlagSection({ problem, result }: ResultSectionProps): ReactNode {
  if (result.falseFlags.length === 0) return null;
  return (
    <Section title="False flags">
      <RowGroup>
        {result.falseFlags.map((flag) => (
          <ScoredLine
            key={flag.lineId}
            title={formatLineReferences(problem, [flag.lineId])}
            subtitle={formatFlagCategory(flag)}
            indicator={FALSE_FLAG_INDICATOR}
            points={-FALSE_FLAG_PENALTY}
            line={getLineLocation(problem, flag.lineId).line}
            note={getFalseFlagReason(problem, flag)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
