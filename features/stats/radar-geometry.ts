import { CATEGORIES } from '@/domain/taxonomy';

export interface Point {
  x: number;
  y: number;
}

/** Returns the point at `distance` from the origin. Axis 0 points up and the rest go clockwise. */
export function getAxisPoint(axisIndex: number, distance: number): Point {
  const angle = (2 * Math.PI * axisIndex) / CATEGORIES.length;
  return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

/** Returns a closed SVG path through `points`. */
export function createPolygonPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join(' L')} Z`;
}
