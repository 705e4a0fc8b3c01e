import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Validates a response and drops the fields that its schema does not name. The serializer of
 * fastify-type-provider-zod runs a schema backwards, which zod cannot compile.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (data) => JSON.stringify(compiledSchema.parse(data));
};
