import { createContext } from 'react';

import type { AdSlot } from '@/data/ad-slot';

import { useRequiredContext } from './use-required-context';

export const AdSlotContext = createContext<AdSlot | null>(null);

export function useAdSlot(): AdSlot {
  return useRequiredContext(AdSlotContext, 'AdSlotContext');
}
