import { z } from 'zod';

export const idParamsSchema = z.object({ id: z.uuid().toLowerCase() });

export const timestampSchema = z.string().meta({ format: 'date-time' });

export const noContentSchema = z.undefined().describe('No content');

/** The body of an `application/octet-stream` request. */
export const binaryBodySchema = z
  .custom<Buffer>((body) => Buffer.isBuffer(body), 'must be application/octet-stream')
  .meta({ type: 'string', format: 'binary' });
