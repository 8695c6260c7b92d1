import type { Problem } from '@/domain/content-schema';
import type { AttemptResult } from '@/domain/scoring';

export interface ResultSectionProps {
  problem: Problem;
  result: AttemptResult;
}
