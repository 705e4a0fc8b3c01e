import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

type TextLimits = { minLength: number; maxLength: number };
type TextMessages = { required?: string; tooLong: string };

/** The server treats it as white space, which `trim` does not. */
const ZERO_WIDTH_SPACE = '\u200B';

/** Trims the text and counts grapheme clusters, as the server does. `messages` are translated. */
export function createTextSchema(limits: TextLimits, messages: TextMessages): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replaceAll(ZERO_WIDTH_SPACE, ' ').trim())
    .refine((text) => countGraphemes(text) >= limits.minLength, messages.required)
    .refine((text) => countGraphemes(text) <= limits.maxLength, messages.tooLong);
}
