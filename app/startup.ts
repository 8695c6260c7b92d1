import { loadContent, type Content } from '@/data/content-loader';
import { createTransactionRunner, type TransactionRunner } from '@/data/database/database';
import { migrateDatabase } from '@/data/database/migrations';
import { readProgress } from '@/data/database/progress-reader';
import { readOrCreateSettings } from '@/data/database/settings-repository';
import { createPurchaseService, type PurchaseService } from '@/data/purchases/purchase-service';
import type { Preferences } from '@/domain/preferences';
import type { ProductId } from '@/domain/products';
import type { Progress } from '@/domain/progress';

import type { Dependencies } from './dependencies';
import { loadFonts } from './fonts';

/** Its `cause` is the reason that `loadInitialState` rejected. */
export class StartupError extends Error {}

interface StoredState {
  runTransaction: TransactionRunner;
  purchaseService: PurchaseService;
  preferences: Preferences;
  progress: Progress;
  ownedProductIds: ProductId[];
}

export interface InitialState extends StoredState {
  content: Content;
}

async function loadStoredState(dependencies: Dependencies): Promise<StoredState> {
  const runTransaction = createTransactionRunner(await dependencies.openDatabase());
  await migrateDatabase(runTransaction);
  const { deviceKey, preferences } = await runTransaction((database) =>
    readOrCreateSettings(database, dependencies.createDeviceKey),
  );

  const billing = dependencies.createBilling(deviceKey);
  const purchaseService = createPurchaseService(billing, deviceKey, runTransaction);
  const [ownedProductIds, progress] = await Promise.all([
    purchaseService.readOwnedProductIds(),
    runTransaction(readProgress),
  ]);
  return { runTransaction, purchaseService, preferences, progress, ownedProductIds };
}

/**
 * Loads all that the first screen needs, including verified purchases, so that no lock or ad
 * flashes. Rejects when the database cannot be read.
 */
export async function loadInitialState(dependencies: Dependencies): Promise<InitialState> {
  const [storedState, , content] = await Promise.all([
    loadStoredState(dependencies),
    loadFonts(),
    // Last, so that it runs while the native modules work on the first two.
    loadContent(dependencies.rawContent),
  ]);
  return { ...storedState, content };
}
