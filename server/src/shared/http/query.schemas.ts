import { z } from 'zod';

/** An optional query parameter for which an empty value, as in `?theme=`, counts as absent. */
export function createOptionalParameterSchema<Value>(
  valueSchema: z.ZodType<Value>
): z.ZodOptional<z.ZodType<Value | undefined>> {
  return z
    .preprocess((value) => (value === '' ? undefined : value), valueSchema.optional())
    .optional();
}

// `z.coerce.boolean()` reads "false" as true, and `z.stringbool()` is a string in the OpenAPI file.
export const booleanParameterSchema = z.preprocess(
  (value) => (value === 'true' || value === 'false' ? value === 'true' : value),
  z.boolean()
);
