import type { ReactNode } from 'react';

import { CodeSnippet } from '@/components/code/code-snippet';
import { CardSection } from '@/components/ui/card-section';
import { IconText } from '@/components/ui/icon-text';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SAFE_LINE_INDICATOR } from '@/constants/indicators';
import { getLineLocation } from '@/domain/diff';

import { getUnflaggedSafeLines } from '../safe-lines';
import type { ResultSectionProps } from './result-section-props';

export function SafeLineSection({ problem, result }: ResultSectionProps): ReactNode {
  const safeLines = getUnflaggedSafeLines(problem, result.falseFlags);
  if (safeLines.length === 0) return null;
  return (
    <Section title={SAFE_LINE_INDICATOR.label}>
      <RowGroup>
        {safeLines.map(({ lineId, reason }) => (
          <CardSection key={lineId}>
            <CodeSnippet lines={[getLineLocation(problem, lineId).line]} />
            <IconText {...SAFE_LINE_INDICATOR} label={reason} />
          </CardSection>
        ))}
      </RowGroup>
    </Section>
  );
}
