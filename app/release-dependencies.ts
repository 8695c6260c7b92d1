import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { emptyAdSlot } from '@/data/ad-slot';
import { bundledContent } from '@/data/bundled-content';
import { unavailableBilling } from '@/data/purchases/billing';

import type { Dependencies } from './dependencies';

let connection: SQLiteDatabase | null = null;

/**
 * Opens the file once, although a retry or a recreated Android activity starts the app again.
 * Two wrappers would share one native connection, which collecting the first one closes.
 */
async function openDatabase(): Promise<SQLiteDatabase> {
  connection ??= await openDatabaseAsync('second-look.db');
  return connection;
}

export const releaseDependencies: Dependencies = {
  rawContent: bundledContent,
  openDatabase,
  createDeviceKey: randomUUID,
  createBilling: () => unavailableBilling,
  adSlot: emptyAdSlot,
};
