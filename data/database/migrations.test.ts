import { createEmptyDatabase } from '@/test/test-database';

import { createTransactionRunner } from './database';
import { migrateDatabase } from './migrations';

const FIRST_MIGRATION = "CREATE TABLE note (text TEXT); INSERT INTO note VALUES ('kept');";

async function createVersion1Database() {
  const database = await createEmptyDatabase();
  const runTransaction = createTransactionRunner(database);
  await migrateDatabase(runTransaction, [FIRST_MIGRATION]);
  return { database, runTransaction };
}

it('applies only the pending migrations', async () => {
  const { database, runTransaction } = await createVersion1Database();

  await migrateDatabase(runTransaction, [FIRST_MIGRATION, 'ALTER TABLE note ADD size DEFAULT 1']);

  expect(await database.getAllAsync('SELECT * FROM note')).toEqual([{ text: 'kept', size: 1 }]);
});

it('keeps the data and the version when a migration fails halfway', async () => {
  const { database, runTransaction } = await createVersion1Database();

  const migration = migrateDatabase(runTransaction, [FIRST_MIGRATION, 'DELETE FROM note; INVALID']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await database.getAllAsync('SELECT * FROM note, pragma_user_version')).toEqual([
    { text: 'kept', user_version: 1 },
  ]);
});

it('refuses a database that a newer release wrote', async () => {
  const { runTransaction } = await createVersion1Database();

  await expect(migrateDatabase(runTransaction, [])).rejects.toThrow(
    'Database user_version is 1, expected at most 0',
  );
});
