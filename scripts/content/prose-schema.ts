import { z } from 'zod';

/** Plain text in which a pair of backticks marks inline code. */
export const proseSchema = z
  .string()
  .trim()
  .min(1)
  .refine((text) => text.split('`').length % 2 === 1, 'a backtick is not closed');
