import { z } from 'zod';

import { countCharacters } from '../utils/text';

/** Trimmed text of at most `maxCharacters`. It is required when `emptyMessage` is given. */
export function createTextSchema(maxCharacters: number, emptyMessage?: string): z.ZodString {
  const schema = z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxCharacters, {
      error: ({ input }) =>
        `Use ${maxCharacters.toLocaleString()} characters or fewer. This has ${countCharacters(String(input)).toLocaleString()}.`,
    });
  return emptyMessage === undefined ? schema : schema.min(1, emptyMessage);
}
