import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { emptyAdSlot } from '@/data/ad-slot';
import { bundledContent } from '@/data/bundled-content';
import { unavailableBilling } from '@/data/purchases/billing';

import type { Dependencies } from './dependencies';

export const releaseDependencies: Dependencies = {
  rawContent: bundledContent,
  openDatabase: () => openDatabaseAsync('second-look.db'),
  createDeviceKey: randomUUID,
  createBilling: () => unavailableBilling,
  adSlot: emptyAdSlot,
};
