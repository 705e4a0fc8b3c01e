import { z } from 'zod';

import { visibilityEnum } from '../shared/database/tables/enums.js';
import { timestampSchema } from '../shared/http/common.schemas.js';
import { createTextSchema } from '../shared/http/text.schemas.js';
import { themeSlugSchema } from '../themes/themeCatalog.js';
import { userSummarySchema } from '../users/users.schemas.js';

export const visibilitySchema = z.enum(visibilityEnum.enumValues).meta({ id: 'Visibility' });

const collectionCoverSchema = z
  .object({ buildId: z.string(), theme: themeSlugSchema, smallThumbnailUrl: z.string() })
  .meta({ id: 'CollectionCover' });

export const collectionSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    visibility: visibilitySchema,
    buildCount: z.int(),
    covers: z.array(collectionCoverSchema),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Collection' });

export const collectionDetailSchema = collectionSchema
  .extend({ owner: userSummarySchema, isOwn: z.boolean(), shareUrl: z.string().nullable() })
  .meta({ id: 'CollectionDetail' });

export const collectionListSchema = z
  .object({ items: z.array(collectionSchema) })
  .meta({ id: 'CollectionList' });

const collectionNameSchema = createTextSchema({
  id: 'CollectionName',
  minLength: 1,
  maxLength: 40,
});

export const createCollectionBodySchema = z.object({
  name: collectionNameSchema,
  visibility: visibilitySchema.optional(),
});

export const updateCollectionBodySchema = createCollectionBodySchema.partial();

export type Collection = z.infer<typeof collectionSchema>;
export type CollectionDetail = z.infer<typeof collectionDetailSchema>;
export type CreateCollectionInput = z.infer<typeof createCollectionBodySchema>;
