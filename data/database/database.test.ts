import { createEmptyDatabase } from '@/test/test-database';

import { createTransactionRunner } from './database';

it('commits a transaction that overlaps a failing one', async () => {
  const database = await createEmptyDatabase();
  await database.execAsync('CREATE TABLE note (id INTEGER)');
  const runTransaction = createTransactionRunner(database);

  await Promise.allSettled([
    runTransaction(() => database.execAsync('INSERT INTO note VALUES (1); INVALID')),
    runTransaction(() => database.execAsync('INSERT INTO note VALUES (2)')),
  ]);

  expect(await database.getAllAsync('SELECT id FROM note')).toEqual([{ id: 2 }]);
});
