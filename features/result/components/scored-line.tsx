import type { ReactNode } from 'react';

import { CodeSnippet } from '@/components/code/code-snippet';
import { PointsRow, type PointsRowProps } from '@/components/problems/points-row';
import { CardSection } from '@/components/ui/card-section';
import { Prose } from '@/components/ui/prose';
import type { DiffLine } from '@/domain/content-schema';

interface ScoredLineProps extends PointsRowProps {
  line: DiffLine;
  note?: string;
}

export function ScoredLine({ line, note, ...row }: ScoredLineProps): ReactNode {
  return (
    <CardSection>
      <PointsRow {...row} />
      <CodeSnippet lines={[line]} />
      {note !== undefined && <Prose color="textMuted">{note}</Prose>}
    </CardSection>
  );
}
