import type { Category } from './taxonomy';

export const MAX_FLAG_COUNT = 30;

export interface Flag {
  lineId: string;
  category: Category;
}

export function findFlag(flags: Flag[], lineId: string): Flag | undefined {
  return flags.find((flag) => flag.lineId === lineId);
}

/** At the limit, only a line that already has a flag can be edited. */
export function canFlagLine(flags: Flag[], lineId: string): boolean {
  return flags.length < MAX_FLAG_COUNT || findFlag(flags, lineId) !== undefined;
}

export function removeFlag(flags: Flag[], lineId: string): Flag[] {
  return flags.filter((flag) => flag.lineId !== lineId);
}

/** Adds `flag`, replacing any flag on the same line. */
export function upsertFlag(flags: Flag[], flag: Flag): Flag[] {
  return [...removeFlag(flags, flag.lineId), flag];
}
