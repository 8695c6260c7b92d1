import type { LineMarker } from '@/components/code/line-appearance';
import {
  FALSE_FLAG_INDICATOR,
  OUTCOME_INDICATORS,
  SAFE_LINE_INDICATOR,
  type Indicator,
} from '@/constants/indicators';
import type { Problem, SafeLine } from '@/domain/content-schema';
import type { Flag } from '@/domain/flags';
import { scoreAttempt, type IssueResult } from '@/domain/scoring';

import { formatFlagCategory, formatIssueCategory, formatLineReferences } from './result-labels';
import { getFalseFlagReason, getUnflaggedSafeLines } from './safe-lines';

export interface LineAnnotation {
  lineId: string;
  marker: LineMarker;
  heading: Indicator;
  body: string;
  footnote?: string;
}

function annotateIssue(problem: Problem, issueResult: IssueResult): LineAnnotation {
  const { issue, outcome, lineId } = issueResult;
  const otherLineIds = issue.lineIds.filter((id) => id !== lineId);
  const indicator = OUTCOME_INDICATORS[outcome];
  const footnotes = [
    `${formatIssueCategory(issueResult)}.`,
    otherLineIds.length > 0 && `Also counts on ${formatLineReferences(problem, otherLineIds)}.`,
  ];
  return {
    lineId,
    marker: issue.category,
    heading: { ...indicator, label: `${indicator.label} · ${issue.tag}` },
    body: issue.reviewComment,
    footnote: footnotes.filter(Boolean).join(' '),
  };
}

function annotateExtraFlags(
  { issue, lineId: countedLineId }: IssueResult,
  flags: Flag[],
): LineAnnotation[] {
  return flags
    .filter(({ lineId }) => issue.lineIds.includes(lineId) && lineId !== countedLineId)
    .map(({ lineId }) => ({
      lineId,
      marker: issue.category,
      heading: { label: `Same issue · ${issue.tag}`, icon: 'link', tint: 'neutral' },
      body: 'A fair line to flag. A second flag on one issue neither earns nor costs a point.',
    }));
}

function annotateFalseFlag(problem: Problem, flag: Flag): LineAnnotation {
  return {
    lineId: flag.lineId,
    marker: 'falseFlag',
    heading: FALSE_FLAG_INDICATOR,
    body: getFalseFlagReason(problem, flag),
    footnote: `${formatFlagCategory(flag)}.`,
  };
}

function annotateSafeLine({ lineId, reason }: SafeLine): LineAnnotation {
  return { lineId, marker: 'safeLine', heading: SAFE_LINE_INDICATOR, body: reason };
}

/** Explains every issue, flag and safe line. No line gets more than one annotation. */
export function createLineAnnotations(problem: Problem, flags: Flag[]): LineAnnotation[] {
  const { issueResults, falseFlags } = scoreAttempt(problem, flags);
  return [
    ...issueResults.map((issueResult) => annotateIssue(problem, issueResult)),
    ...issueResults.flatMap((issueResult) => annotateExtraFlags(issueResult, flags)),
    ...falseFlags.map((flag) => annotateFalseFlag(problem, flag)),
    ...getUnflaggedSafeLines(problem, falseFlags).map(annotateSafeLine),
  ];
}
