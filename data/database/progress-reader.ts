import type {
  IssueMissCount,
  LastAttempt,
  ProblemState,
  Progress,
  WordingItemHistory,
} from '@/domain/progress';

import type { Database } from './database';

async function readStatuses(database: Database): Promise<Progress['statusByProblemId']> {
  type Row = { problemId: string; state: ProblemState; bookmarked: number };
  const rows = await database.getAllAsync<Row>(
    'SELECT problem_id AS problemId, state, bookmarked FROM problem_status',
    [],
  );
  return Object.fromEntries(
    rows.map((row) => [row.problemId, { state: row.state, bookmarked: Boolean(row.bookmarked) }]),
  );
}

async function readLastAttempts(database: Database): Promise<LastAttempt[]> {
  type Row = Omit<LastAttempt, 'outcomeByIssueId'> & { outcomesJson: string };
  const rows = await database.getAllAsync<Row>(
    `SELECT problem_id AS problemId, score, json_array_length(flags) AS flagCount,
            false_flag_count AS falseFlagCount,
            (SELECT json_group_object(issue_id, outcome)
             FROM issue_outcome
             WHERE attempt_id = attempt.id) AS outcomesJson
     FROM attempt
     WHERE id IN (SELECT last_attempt_id FROM problem_status)
     ORDER BY sequence_number`,
    [],
  );
  return rows.map(({ outcomesJson, ...row }) => ({
    ...row,
    outcomeByIssueId: JSON.parse(outcomesJson),
  }));
}

function readIssueMissCounts(database: Database): Promise<IssueMissCount[]> {
  return database.getAllAsync<IssueMissCount>(
    `SELECT problem_id AS problemId, issue_id AS issueId, count(*) AS missCount,
            max(sequence_number) AS lastSequenceNumber
     FROM issue_outcome
     WHERE outcome = ?
     GROUP BY problem_id, issue_id`,
    ['missed'],
  );
}

async function readWordingHistories(database: Database): Promise<WordingItemHistory[]> {
  type Row = Omit<WordingItemHistory, 'isLastAttemptCorrect'> & { correct: number };
  const rows = await database.getAllAsync<Row>(
    `SELECT item_id AS itemId, attemptCount, correctCount, correct
     FROM (SELECT count(*) AS attemptCount, sum(correct) AS correctCount,
                  max(sequence_number) AS sequence_number
           FROM wording_attempt
           GROUP BY item_id)
     JOIN wording_attempt USING (sequence_number)
     ORDER BY sequence_number`,
    [],
  );
  return rows.map(({ correct, ...row }) => ({ ...row, isLastAttemptCorrect: Boolean(correct) }));
}

export async function readProgress(database: Database): Promise<Progress> {
  const [statusByProblemId, lastAttempts, issueMissCounts, wordingHistories] = await Promise.all([
    readStatuses(database),
    readLastAttempts(database),
    readIssueMissCounts(database),
    readWordingHistories(database),
  ]);
  return { statusByProblemId, lastAttempts, issueMissCounts, wordingHistories };
}
