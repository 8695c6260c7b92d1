import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const DATABASE_NAME = 'second-look-dev.db';

let connection: SQLiteDatabase | null = null;

/** Reuses one connection across restarts from the menu, so that it can be closed for deletion. */
export async function openDevDatabase(): Promise<SQLiteDatabase> {
  connection ??= await openDatabaseAsync(DATABASE_NAME);
  return connection;
}

export async function deleteDevDatabase(): Promise<void> {
  await (await openDevDatabase()).closeAsync();
  connection = null;
  await deleteDatabaseAsync(DATABASE_NAME);
}
