export const DIFF_ROW_NAME = /^(Added line|Removed line|Line) \d+/;

/** Line ids number a problem's visible lines from L1. */
export function getLineIndex(lineId: string) {
  return Number(lineId.slice(1)) - 1;
}

/** A string matches a whole accessible name, or its first part before a comma or colon. */
export function createNamePattern(name: string | RegExp) {
  if (typeof name !== 'string') return name;
  return new RegExp(`^${name.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}($|[,:] )`);
}
