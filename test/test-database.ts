import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import { createTransactionRunner, type Database, type SqlValue } from '@/data/database/database';
import { migrateDatabase } from '@/data/database/migrations';

/** Real SQLite in memory, with the transaction semantics of expo-sqlite. */
export class TestDatabase implements Database {
  /** While set, a statement that matches it fails. */
  failingSql: RegExp | null = null;

  constructor(private readonly connection: SqlJsDatabase) {}

  async execAsync(sql: string) {
    this.throwIfFailing(sql);
    this.connection.exec(sql);
  }

  async runAsync(sql: string, values: SqlValue[]) {
    this.throwIfFailing(sql);
    this.connection.run(sql, values);
  }

  async getAllAsync<Row>(sql: string, values: SqlValue[] = []) {
    this.throwIfFailing(sql);
    const statement = this.connection.prepare(sql, values);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }

  async withTransactionAsync(task: () => Promise<void>) {
    this.connection.exec('BEGIN');
    try {
      await task();
      this.connection.exec('COMMIT');
    } catch (error) {
      this.connection.exec('ROLLBACK');
      throw error;
    }
  }

  async countRows(tableName: string) {
    return (await this.getAllAsync(`SELECT 1 FROM ${tableName}`)).length;
  }

  private throwIfFailing(sql: string) {
    if (this.failingSql?.test(sql)) throw new Error('database or disk is full');
  }
}

export async function createEmptyDatabase(fileBytes?: Uint8Array) {
  const sqlJs = await initSqlJs();
  return new TestDatabase(new sqlJs.Database(fileBytes));
}

export async function createMigratedDatabase() {
  const database = await createEmptyDatabase();
  await migrateDatabase(createTransactionRunner(database));
  return database;
}
