import type { AdSlot } from '@/data/ad-slot';
import type { RawContent } from '@/data/content-loader';
import type { Database } from '@/data/database/database';
import type { Billing } from '@/data/purchases/billing';

/** Everything that the app takes from outside. Each entry point supplies its own. */
export interface Dependencies {
  rawContent: RawContent;
  openDatabase: () => Promise<Database>;
  createDeviceKey: () => string;
  createBilling: (deviceKey: string) => Billing;
  adSlot: AdSlot;
}
