import type { ReactElement } from 'react';

export interface AdSlot {
  /** Resolves to a banner view, or to null when there is no fill. */
  loadBanner(): Promise<ReactElement | null>;
}

/** The release has no ad network, so its slot never fills. */
export const emptyAdSlot: AdSlot = { loadBanner: async () => null };
