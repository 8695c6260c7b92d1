import { formatCount } from '@/domain/format';
import { getPassingScore, type AttemptResult, type Outcome } from '@/domain/scoring';

interface ResultSummary {
  title: string;
  message: string;
}

function countOutcomes({ issueResults }: AttemptResult, outcome: Outcome): number {
  return issueResults.filter((issueResult) => issueResult.outcome === outcome).length;
}

/** Returns a phrase such as "1 wrong category and 2 false flags". */
function formatMistakes(result: AttemptResult): string {
  const wrongCategoryCount = countOutcomes(result, 'wrongCategory');
  const falseFlagCount = result.falseFlags.length;
  return [
    wrongCategoryCount > 0 && formatCount(wrongCategoryCount, 'wrong category', 'wrong categories'),
    falseFlagCount > 0 && formatCount(falseFlagCount, 'false flag'),
  ]
    .filter(Boolean)
    .join(' and ');
}

function formatFoundTitle(foundCount: number, issueCount: number): string {
  if (issueCount === 1) return foundCount === 1 ? 'You found the line' : 'It slipped past';
  if (foundCount < issueCount) return `${foundCount} of ${issueCount} issues found`;
  return issueCount === 2 ? 'Both issues found' : `All ${issueCount} issues found`;
}

function summarizeFlaggedIssues(result: AttemptResult): ResultSummary {
  const { score, maxScore, passed } = result;
  const issueCount = result.issueResults.length;
  const missedCount = countOutcomes(result, 'missed');
  const title = formatFoundTitle(issueCount - missedCount, issueCount);

  if (missedCount > 0) {
    return { title, message: `A pass needs every issue found, and you missed ${missedCount}.` };
  }
  if (score === maxScore) {
    return { title: 'A clean catch', message: 'Right line, right category, and no false flags.' };
  }
  if (passed) {
    const lostPoints = formatCount(maxScore - score, 'point');
    return {
      title,
      message: `Enough to pass, though ${formatMistakes(result)} cost ${lostPoints}.`,
    };
  }
  const passingScore = getPassingScore(maxScore);
  return {
    title,
    message: `You needed ${passingScore} points, but ${formatMistakes(result)} cost you the pass.`,
  };
}

/** Says how the attempt went and, when it failed, why. */
export function summarizeResult(result: AttemptResult): ResultSummary {
  const issueCount = result.issueResults.length;
  if (issueCount === 0 && result.approved) {
    return {
      title: 'Looks good, and it is',
      message: 'Nothing here needed a change. Approving was the right call.',
    };
  }
  if (issueCount === 0) {
    return {
      title: 'This one was fine',
      message: 'Nothing here needed a change, so the right call was Approve.',
    };
  }
  if (result.approved) {
    return {
      title: 'Not ready to merge',
      message: `You approved it with ${formatCount(issueCount, 'issue')} still inside.`,
    };
  }
  return summarizeFlaggedIssues(result);
}
