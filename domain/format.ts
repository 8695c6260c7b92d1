/** Returns "1 file" or "2 files". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "+2", "0" or "−1". */
export function formatPoints(points: number): string {
  if (points === 0) return '0';
  return points > 0 ? `+${points}` : `−${-points}`;
}

/** Returns minutes and seconds, such as "1:05". */
export function formatDuration(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

/** Removes the backticks that mark inline code in content prose. */
export function removeBackticks(prose: string): string {
  return prose.replaceAll('`', '');
}
