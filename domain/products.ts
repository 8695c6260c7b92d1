import type { Problem } from './content-schema';

export const PRODUCT_IDS = ['advanced_pack', 'remove_ads'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export function isPaidProblem(problem: Problem): boolean {
  return problem.level === 'advanced';
}

export function isProblemLocked(problem: Problem, ownedProductIds: ProductId[]): boolean {
  return isPaidProblem(problem) && !ownedProductIds.includes('advanced_pack');
}
