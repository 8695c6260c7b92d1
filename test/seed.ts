import { upsertEntitlements } from '@/data/database/entitlement-repository';
import { insertAttempt, updateBookmark } from '@/data/database/progress-writer';
import { readOrCreateSettings, writePreferences } from '@/data/database/settings-repository';
import { signProof } from '@/dev/fake-proof';
import { getCorrectFlags } from '@/dev/sample-progress';
import type { Problem } from '@/domain/content-schema';
import type { Flag } from '@/domain/flags';
import type { ProductId } from '@/domain/products';

import { getProblem } from './real-content';
import { createMigratedDatabase } from './test-database';

export const DEVICE_KEY = 'test-device-key';
export const GRANTED_AT = '2027-01-08T12:00:00.000Z';

export interface Seed {
  passedIds?: string[];
  missedIds?: string[];
  bookmarkedIds?: string[];
  ownedProductIds?: ProductId[];
}

/** Approves a flawed problem, or flags a clean one. */
export function getFailingFlags(problem: Problem): Flag[] {
  return problem.issues.length > 0 ? [] : [{ lineId: 'L1', category: 'bug' }];
}

/** Returns the database of a learner who has finished onboarding and has the given history. */
export async function createSeededDatabase({
  passedIds = [],
  missedIds = [],
  bookmarkedIds = [],
  ownedProductIds = [],
}: Seed = {}) {
  const database = await createMigratedDatabase();
  const { preferences } = await readOrCreateSettings(database, () => DEVICE_KEY);
  await writePreferences(database, { ...preferences, hasCompletedOnboarding: true });

  for (const problem of [...passedIds, ...missedIds].map(getProblem)) {
    const flags = passedIds.includes(problem.id)
      ? getCorrectFlags(problem)
      : getFailingFlags(problem);
    await insertAttempt(database, { problem, flags, startedAt: new Date() });
  }
  for (const problemId of bookmarkedIds) await updateBookmark(database, problemId, true);
  for (const productId of ownedProductIds) {
    const proof = await signProof({ productId, deviceKey: DEVICE_KEY, grantedAt: GRANTED_AT });
    await upsertEntitlements(database, [{ productId, proof, grantedAt: GRANTED_AT }]);
  }
  return database;
}
