import type { TransactionRunner } from './database';

/**
 * Entry N takes the schema from version N to N + 1. Append new entries and never edit a released
 * one. Rows are ordered by `sequence_number`, because the device's clock can move backwards.
 */
const MIGRATIONS: string[] = [
  `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    device_key TEXT NOT NULL,
    diff_font_size INTEGER NOT NULL DEFAULT 14 CHECK (diff_font_size BETWEEN 12 AND 20),
    appearance TEXT NOT NULL DEFAULT 'system',
    framework TEXT NOT NULL DEFAULT 'laravel',
    has_completed_onboarding INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE attempt (
    sequence_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    problem_id TEXT NOT NULL,
    started_at TEXT NOT NULL,
    submitted_at TEXT NOT NULL,
    flags TEXT NOT NULL,
    approved INTEGER NOT NULL,
    score INTEGER NOT NULL,
    max_score INTEGER NOT NULL,
    passed INTEGER NOT NULL,
    missed_issue_ids TEXT NOT NULL,
    false_flag_count INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE issue_outcome (
    sequence_number INTEGER PRIMARY KEY,
    attempt_id TEXT NOT NULL,
    problem_id TEXT NOT NULL,
    issue_id TEXT NOT NULL,
    outcome TEXT NOT NULL,
    UNIQUE (attempt_id, issue_id)
  ) STRICT;

  -- Covers the miss counts, the only query over every attempt at a problem.
  CREATE INDEX issue_outcome_by_outcome ON issue_outcome (outcome, problem_id, issue_id);

  CREATE TABLE problem_status (
    problem_id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    last_attempt_id TEXT NOT NULL,
    bookmarked INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE wording_attempt (
    sequence_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    item_id TEXT NOT NULL,
    chosen_tone TEXT NOT NULL,
    correct INTEGER NOT NULL,
    at TEXT NOT NULL
  ) STRICT;

  CREATE INDEX wording_attempt_by_item ON wording_attempt (item_id, correct);

  CREATE TABLE entitlement (
    product_id TEXT PRIMARY KEY,
    proof TEXT NOT NULL,
    granted_at TEXT NOT NULL
  ) STRICT;
  `,
];

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`Database user_version is ${version}, expected at most ${supportedVersion}`);
  }
}

/** Applies each pending migration in its own transaction. */
export async function migrateDatabase(
  runTransaction: TransactionRunner,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await runTransaction((database) =>
    database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []),
  );
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);

  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await runTransaction(async (database) => {
      await database.execAsync(migration);
      // A PRAGMA accepts no bound value.
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
