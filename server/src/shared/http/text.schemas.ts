import { z } from 'zod';

interface TextRule {
  /** The OpenAPI component name, from which the app's form limits are generated. */
  id: string;
  /** Lengths count grapheme clusters: characters as users see them. */
  minLength: number;
  maxLength: number;
  isMultiline?: boolean;
}

/** Bounds the stored size. The longest emoji sequence has 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/** Composes accents, removes control characters and lone surrogates, and collapses white space. */
export function normalizeText(text: string, isMultiline = false): string {
  const lines = text
    .normalize('NFC')
    .split(/\r\n?|\n/)
    .map((line) => line.replace(/[\s\p{Cc}\p{Cs}\u200B]+/gu, ' ').trim());
  return isMultiline
    ? lines
        .join('\n')
        .replace(/\n{3,}/g, '\n\n')
        .trim()
    : lines.filter(Boolean).join(' ');
}

function hasValidLength(text: string, { minLength, maxLength }: TextRule): boolean {
  if (text.length > maxLength * MAX_CODE_UNITS_PER_GRAPHEME) return false;
  const graphemeCount = splitGraphemes(text).length;
  return graphemeCount >= minLength && graphemeCount <= maxLength;
}

export function createTextSchema(rule: TextRule): z.ZodString {
  const { id, minLength, maxLength, isMultiline } = rule;
  return z
    .string()
    .overwrite((text) => normalizeText(text, isMultiline))
    .refine(
      (text) => hasValidLength(text, rule),
      `must have ${minLength} to ${maxLength} characters`
    )
    .meta({ id, minLength, maxLength });
}
