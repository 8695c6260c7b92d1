import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { OUTCOME_INDICATORS } from '@/constants/indicators';
import { getLineLocation } from '@/domain/diff';
import { OUTCOME_POINTS } from '@/domain/scoring';

import { formatIssueCategory } from '../result-labels';
import type { ResultSectionProps } from './result-section-props';
import { ScoredLine } from './scored-line';

export function IssueSection({ problem, result }: ResultSectionProps): ReactNode {
  if (result.issueResults.length === 0) return null;
  return (
    <Section title="Issues">
      <RowGroup>
        {result.issueResults.map((issueResult) => {
          const { issue, outcome, lineId } = issueResult;
          const indicator = OUTCOME_INDICATORS[outcome];
          return (
            <ScoredLine
              key={issue.issueId}
              title={issue.tag}
              subtitle={`${indicator.label} · ${formatIssueCategory(issueResult)}`}
              indicator={indicator}
              points={OUTCOME_POINTS[outcome]}
              line={getLineLocation(problem, lineId).line}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
