import { z } from 'zod';

import { PHOTO_ANGLES } from '../reconstruction/types.js';

export const angleSchema = z.enum(PHOTO_ANGLES).meta({ id: 'Angle' });

export const photoSchema = z
  .object({ angle: angleSchema, url: z.string(), smallUrl: z.string() })
  .meta({ id: 'BuildPhoto' });

export const uploadProgressSchema = z
  .object({ receivedBytes: z.int(), isComplete: z.boolean() })
  .meta({ id: 'UploadProgress' });

export const uploadSlotSchema = uploadProgressSchema
  .extend({
    angle: angleSchema,
    uploadId: z.string().nullable().describe('Null until the first chunk is received'),
    totalBytes: z.int(),
  })
  .meta({ id: 'UploadSlot' });

export const chunkQuerySchema = z.object({
  angle: angleSchema,
  uploadId: z
    .uuid()
    .toLowerCase()
    .describe("Identifies the file; a new value replaces the slot's photo"),
  offset: z.coerce.number().int().min(0),
  totalBytes: z.coerce.number().int().min(1),
});

export type Photo = z.infer<typeof photoSchema>;
export type UploadProgress = z.infer<typeof uploadProgressSchema>;
export type UploadSlot = z.infer<typeof uploadSlotSchema>;
export type ChunkQuery = z.infer<typeof chunkQuerySchema>;
