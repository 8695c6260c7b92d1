import type { ProductId } from '@/domain/products';
import type { Category, Framework, Level } from '@/domain/taxonomy';

export const FRAMEWORK_LABELS: Record<Framework, string> = { laravel: 'Laravel', react: 'React' };

export const LEVEL_LABELS: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const CATEGORY_DESCRIPTIONS: Record<Category, string> = {
  bug: 'Wrong result, crash or lost data',
  performance: 'Right result, needless work',
  security: 'Someone could abuse it',
  readability: 'Slows or misleads the next reader',
  design: 'Logic in the wrong place, or twice',
};

export const PRODUCT_LABELS: Record<ProductId, string> = {
  advanced_pack: 'Advanced pack',
  remove_ads: 'Remove ads',
};
