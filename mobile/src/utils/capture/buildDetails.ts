import type { TFunction } from 'i18next';
import { z } from 'zod';

import { type Build, enumValues, inputLimits, type ThemeSlug } from '~/store/api';
import { createTextSchema } from '~/utils/textSchema';

/** The form as typed, which may be invalid. Drafts persist this type. */
export type BuildDetailsValues = {
  title: string;
  theme: ThemeSlug | null;
  description: string;
  pieceCount: string;
  setNumber: string;
  collectionId: string | null;
};

/** The valid form, as `createBuild` and `updateBuild` take it. */
export type BuildDetails = Pick<Build, keyof BuildDetailsValues>;

export const EMPTY_BUILD_DETAILS: BuildDetailsValues = {
  title: '',
  theme: null,
  description: '',
  pieceCount: '',
  setNumber: '',
  collectionId: null,
};

/** Plain digits, or digits grouped as in 1,250 or 1.250 or 1 250 or 1'250 or 1,00,000. */
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}(,\d{2})?([,. '’]\d{3})+)$/;

/** Arabic and Persian keypads type these. The low four bits of each code point are its value. */
const EASTERN_ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Returns null for blank text and NaN for anything but an integer. */
export function parsePieceCount(text: string): number | null {
  const asciiText = text
    .normalize('NFKC')
    .replace(EASTERN_ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
  if (asciiText === '') {
    return null;
  }
  return INTEGER_PATTERN.test(asciiText) ? Number(asciiText.replace(/\D/g, '')) : NaN;
}

export function createBuildDetailsSchema(
  t: TFunction<'capture'>
): z.ZodType<BuildDetails, BuildDetailsValues> {
  const { BuildTitle, BuildDescription, PieceCount, SetNumber } = inputLimits;
  const createOptionalTextSchema = (
    limits: typeof BuildDescription | typeof SetNumber
  ): z.ZodType<string | null, string> =>
    createTextSchema(limits, { tooLong: t('form.tooLong', limits) }).transform(
      (text) => text || null
    );

  return z.object({
    title: createTextSchema(BuildTitle, {
      required: t('form.titleRequired'),
      tooLong: t('form.tooLong', BuildTitle),
    }),
    theme: z.custom<ThemeSlug | null>().pipe(z.enum(enumValues.ThemeSlug, t('form.themeRequired'))),
    description: createOptionalTextSchema(BuildDescription),
    pieceCount: z
      .string()
      .transform(parsePieceCount)
      .refine(
        (count) => count === null || (count >= PieceCount.minimum && count <= PieceCount.maximum),
        t('form.pieceCountInvalid', PieceCount)
      ),
    setNumber: createOptionalTextSchema(SetNumber),
    collectionId: z.string().nullable(),
  });
}

export function toBuildDetailsValues(build: BuildDetails): BuildDetailsValues {
  return {
    title: build.title,
    theme: build.theme,
    description: build.description ?? '',
    pieceCount: build.pieceCount?.toString() ?? '',
    setNumber: build.setNumber ?? '',
    collectionId: build.collectionId,
  };
}
