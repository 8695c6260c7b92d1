import type { Dependencies } from '@/app/dependencies';
import { bundledContent } from '@/data/bundled-content';
import { loadContent, type RawContent } from '@/data/content-loader';
import { createTransactionRunner, type Database } from '@/data/database/database';
import { migrateDatabase } from '@/data/database/migrations';
import { openDatabaseAsync } from 'expo-sqlite';
import { createElement } from 'react';

import { openDevDatabase } from './dev-database';
import type { DevOptions } from './dev-options';
import { FakeAdSlot } from './fake-ad-slot';
import type { FakeBilling } from './fake-billing';
import { createLargeContent } from './large-content';
import { writeSampleProgress } from './sample-progress';

/** Constant, so that a simulated reinstall can restore purchases. */
const DEVICE_KEY = 'dev-device-key';

function FailingBanner(): never {
  throw new Error('Simulated render error');
}

function getRawContent(scenario: DevOptions['scenario']): RawContent {
  if (scenario === 'largeContent') return createLargeContent(bundledContent);
  if (scenario === 'corruptContent') return { ...bundledContent, problems: [{}] };
  return bundledContent;
}

async function openDatabase(
  { scenario, sample }: DevOptions,
  rawContent: RawContent,
): Promise<Database> {
  if (scenario === 'unreadableDatabase') throw new Error('file is not a database');
  if (scenario === 'newerDatabase') {
    const newerDatabase = await openDatabaseAsync(':memory:');
    await newerDatabase.execAsync('PRAGMA user_version = 99');
    return newerDatabase;
  }

  const database = await openDevDatabase();
  await database.execAsync(`PRAGMA query_only = ${scenario === 'readOnlyDatabase'}`);
  if (sample) {
    const runTransaction = createTransactionRunner(database);
    await migrateDatabase(runTransaction);
    await runTransaction(() => writeSampleProgress(database, sample, loadContent(rawContent)));
  }
  return database;
}

export function createDevDependencies(options: DevOptions, fakeBilling: FakeBilling): Dependencies {
  const rawContent = getRawContent(options.scenario);
  return {
    rawContent,
    openDatabase: () => openDatabase(options, rawContent),
    createDeviceKey: () => DEVICE_KEY,
    createBilling: (deviceKey) => fakeBilling.createBilling(deviceKey),
    adSlot:
      options.scenario === 'renderError'
        ? { loadBanner: async () => createElement(FailingBanner) }
        : new FakeAdSlot(options.ads),
  };
}
