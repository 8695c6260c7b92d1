import type { Category } from './taxonomy';

export const MAX_FLAG_COUNT = 30;

export interface Flag {
  lineId: string;
  category: Category;
}

export function removeFlag(flags: Flag[], lineId: string): Flag[] {
  return flags.filter((flag) => flag.lineId !== lineId);
}

/** Adds `flag`, replacing any flag on the same line. */
export function upsertFlag(flags: Flag[], flag: Flag): Flag[] {
  return [...removeFlag(flags, flag.lineId), flag];
}
