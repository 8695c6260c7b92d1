import { Mutex } from 'async-mutex';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export type TransactionRunner = <Result>(
  task: (database: Database) => Promise<Result>,
) => Promise<Result>;

/**
 * Returns the app's only way to reach `database`. It runs one transaction at a time, because
 * overlapping `withTransactionAsync` calls on one connection roll each other back.
 */
export function createTransactionRunner(database: Database): TransactionRunner {
  const mutex = new Mutex();
  return <Result>(task: (database: Database) => Promise<Result>) =>
    mutex.runExclusive(async () => {
      let result!: Result;
      await database.withTransactionAsync(async () => {
        result = await task(database);
      });
      return result;
    });
}
