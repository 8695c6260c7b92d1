import { z } from 'zod';

export const BILLING_MODES = ['succeed', 'slow', 'offline', 'refuse', 'unavailable'] as const;
export const AD_MODES = ['banner', 'noFill'] as const;
export const SAMPLE_NAMES = [
  'partial',
  'freePassed',
  'allPassed',
  'attempts100',
  'attempts10000',
] as const;
export const SCENARIOS = [
  'normal',
  'largeContent',
  'corruptContent',
  'unreadableDatabase',
  'newerDatabase',
  'readOnlyDatabase',
  'renderError',
] as const;

const devOptionsSchema = z.object({
  billing: z.enum(BILLING_MODES).default('succeed'),
  ads: z.enum(AD_MODES).default('banner'),
  scenario: z.enum(SCENARIOS).default('normal'),
  /** Replaces the stored progress before the app starts. */
  sample: z.enum(SAMPLE_NAMES).optional(),
  menu: z.enum(['visible', 'hidden']).default('visible'),
});

export type DevOptions = z.infer<typeof devOptionsSchema>;
export type SampleName = (typeof SAMPLE_NAMES)[number];

/** Reads the options from the query of the launch URL, such as `?billing=offline&menu=hidden`. */
export function parseDevOptions(launchUrl: string | null): DevOptions {
  const query = new URLSearchParams(launchUrl?.split('?')[1]);
  return devOptionsSchema.parse(Object.fromEntries(query));
}
