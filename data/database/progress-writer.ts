import { randomUUID } from 'expo-crypto';

import type { Problem } from '@/domain/content-schema';
import type { Flag } from '@/domain/flags';
import { scoreAttempt } from '@/domain/scoring';
import type { Tone } from '@/domain/taxonomy';
import { isCorrectTone } from '@/domain/wording-round';

import type { Database } from './database';

export interface Submission {
  problem: Problem;
  flags: Flag[];
  startedAt: Date;
}

/**
 * Stores the attempt, its outcomes and the problem's status. Stored attempts are never rescored,
 * because line ids shift when a problem is edited.
 */
export async function insertAttempt(
  database: Database,
  { problem, flags, startedAt }: Submission,
): Promise<void> {
  const attemptId = randomUUID();
  const result = scoreAttempt(problem, flags);
  const outcomeByIssueId = Object.fromEntries(
    result.issueResults.map(({ issue, outcome }) => [issue.issueId, outcome]),
  );
  const missedIssueIds = result.issueResults
    .filter(({ outcome }) => outcome === 'missed')
    .map(({ issue }) => issue.issueId);

  await database.runAsync(
    `INSERT INTO attempt (id, problem_id, started_at, submitted_at, flags, approved, score,
                          max_score, passed, missed_issue_ids, false_flag_count)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      attemptId,
      problem.id,
      startedAt.toISOString(),
      new Date().toISOString(),
      JSON.stringify(flags),
      Number(result.approved),
      result.score,
      result.maxScore,
      Number(result.passed),
      JSON.stringify(missedIssueIds),
      result.falseFlags.length,
    ],
  );
  await database.runAsync(
    `INSERT INTO issue_outcome (attempt_id, problem_id, issue_id, outcome)
     SELECT ?, ?, key, value FROM json_each(?)`,
    [attemptId, problem.id, JSON.stringify(outcomeByIssueId)],
  );
  await database.runAsync(
    `INSERT INTO problem_status (problem_id, state, last_attempt_id) VALUES (?, ?, ?)
     ON CONFLICT (problem_id)
     DO UPDATE SET state = excluded.state, last_attempt_id = excluded.last_attempt_id`,
    [problem.id, result.passed ? 'passed' : 'missed', attemptId],
  );
}

/** Only an attempted problem can be bookmarked, so its status row exists. */
export async function updateBookmark(
  database: Database,
  problemId: string,
  bookmarked: boolean,
): Promise<void> {
  await database.runAsync('UPDATE problem_status SET bookmarked = ? WHERE problem_id = ?', [
    Number(bookmarked),
    problemId,
  ]);
}

export async function insertWordingAttempt(
  database: Database,
  itemId: string,
  chosenTone: Tone,
): Promise<void> {
  await database.runAsync(
    'INSERT INTO wording_attempt (id, item_id, chosen_tone, correct, at) VALUES (?, ?, ?, ?, ?)',
    [randomUUID(), itemId, chosenTone, Number(isCorrectTone(chosenTone)), new Date().toISOString()],
  );
}

/** Keeps entitlements and settings: the device key is what verifies and restores purchases. */
export async function deleteProgress(database: Database): Promise<void> {
  await database.execAsync(`
    DELETE FROM problem_status;
    DELETE FROM issue_outcome;
    DELETE FROM attempt;
    DELETE FROM wording_attempt;
  `);
}
