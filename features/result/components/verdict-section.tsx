import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Prose } from '@/components/ui/prose';
import { Section } from '@/components/ui/section';
import { isCleanProblem } from '@/domain/scoring';

import type { ResultSectionProps } from './result-section-props';

/** Shown for a clean problem, and for a flawed one that the learner approved. */
export function VerdictSection({ problem, result }: ResultSectionProps): ReactNode {
  const isClean = isCleanProblem(problem);
  if (!isClean && !result.approved) return null;
  return (
    <Section title={isClean ? 'Why it’s safe to approve' : 'What would have shipped'}>
      <Card borderTint={isClean ? undefined : 'danger'}>
        <Prose>{problem.verdictSummary}</Prose>
      </Card>
    </Section>
  );
}
