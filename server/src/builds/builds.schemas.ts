import { z } from 'zod';

import { meshQualitySchema } from '../billing/plans.schemas.js';
import { visibilitySchema } from '../collections/collections.schemas.js';
import { failureSchema, progressSchema } from '../jobs/jobs.schemas.js';
import { angleSchema, photoSchema, uploadSlotSchema } from '../photos/photos.schemas.js';
import { buildStatusEnum } from '../shared/database/tables/enums.js';
import { timestampSchema } from '../shared/http/common.schemas.js';
import { createPageSchema } from '../shared/http/pagination.js';
import { createTextSchema } from '../shared/http/text.schemas.js';
import { themeSlugSchema } from '../themes/themeCatalog.js';
import { userSummarySchema } from '../users/users.schemas.js';

const MAX_SIDE_CM = 500;
const MAX_SELECTED_BUILD_COUNT = 1000;

const buildStatusSchema = z.enum(buildStatusEnum.enumValues).meta({ id: 'BuildStatus' });

export const buildSummarySchema = z
  .object({
    id: z.string(),
    title: z.string(),
    theme: themeSlugSchema,
    setNumber: z.string().nullable(),
    pieceCount: z.int().nullable(),
    thumbnailUrl: z.string().nullable(),
    smallThumbnailUrl: z.string().nullable(),
    owner: userSummarySchema,
    publishedAt: timestampSchema.nullable(),
    hidden: z.boolean(),
  })
  .meta({ id: 'BuildSummary' });

const ownBuildSchema = buildSummarySchema
  .extend({
    status: buildStatusSchema,
    collectionId: z.string().nullable(),
    isPublished: z.boolean(),
    coverPhotoUrl: z.string().nullable(),
    progress: progressSchema.nullable(),
    failure: failureSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'OwnBuild' });

const dimensionsSchema = z
  .object({
    widthCm: z.number(),
    heightCm: z.number(),
    depthCm: z.number(),
    isEstimated: z.boolean(),
  })
  .meta({ id: 'BuildDimensions' });

export const buildSchema = ownBuildSchema
  .extend({
    description: z.string().nullable(),
    meshQuality: meshQualitySchema.nullable(),
    modelUrl: z.string().nullable(),
    dimensions: dimensionsSchema.nullable(),
    photos: z.array(photoSchema),
    collection: z
      .object({ id: z.string(), name: z.string(), visibility: visibilitySchema })
      .nullable(),
    isOwn: z.boolean(),
    showPhotos: z.boolean(),
    allowExport: z.boolean(),
  })
  .meta({ id: 'Build' });

export const buildSummaryPageSchema = createPageSchema(buildSummarySchema).meta({
  id: 'BuildSummaryPage',
});
export const ownBuildPageSchema = createPageSchema(ownBuildSchema).meta({ id: 'OwnBuildPage' });

export const buildUploadSchema = z
  .object({ id: z.string(), status: buildStatusSchema, uploads: z.array(uploadSlotSchema) })
  .meta({ id: 'BuildUpload' });

export const buildExportSchema = z
  .object({ url: z.string(), fileName: z.string() })
  .meta({ id: 'BuildExport' });

export const buildArSchema = z
  .object({ glbUrl: z.string(), usdzUrl: z.string() })
  .meta({ id: 'BuildAr' });

export const linkTokenQuerySchema = z.object({
  linkToken: z
    .string()
    .regex(/^[\w-]{0,100}$/)
    .optional(),
});

const buildDetailsSchema = z.object({
  title: createTextSchema({ id: 'BuildTitle', minLength: 1, maxLength: 60 }),
  theme: themeSlugSchema,
  description: createTextSchema({
    id: 'BuildDescription',
    minLength: 0,
    maxLength: 500,
    isMultiline: true,
  }).nullish(),
  pieceCount: z.int().min(1).max(100_000).meta({ id: 'PieceCount' }).nullish(),
  setNumber: createTextSchema({ id: 'SetNumber', minLength: 0, maxLength: 20 }).nullish(),
  collectionId: z.uuid().nullish(),
});

export const createBuildBodySchema = buildDetailsSchema.extend({
  id: z.uuid().toLowerCase(),
  angles: z
    .array(angleSchema)
    .refine((angles) => new Set(angles).size === angles.length, 'must not repeat an angle')
    .refine(
      (angles) => angles.includes('front') && angles.includes('back'),
      'must include front and back'
    ),
});

export const updateBuildBodySchema = buildDetailsSchema.partial();

export const buildSelectionSchema = z.object({
  buildIds: z.array(z.uuid()).min(1).max(MAX_SELECTED_BUILD_COUNT),
});

export const moveBuildsBodySchema = buildSelectionSchema.extend({
  collectionId: z.uuid().nullable(),
});

export const publicationSchema = z.object({ showPhotos: z.boolean(), allowExport: z.boolean() });

export const buildSizeSchema = z.object({
  axis: z.enum(['width', 'height', 'depth']),
  centimeters: z.number().min(0.3).max(MAX_SIDE_CM).meta({ id: 'BuildSideCm' }),
});

export type BuildSummary = z.infer<typeof buildSummarySchema>;
export type OwnBuild = z.infer<typeof ownBuildSchema>;
export type Build = z.infer<typeof buildSchema>;
export type BuildUpload = z.infer<typeof buildUploadSchema>;
export type BuildExport = z.infer<typeof buildExportSchema>;
export type BuildAr = z.infer<typeof buildArSchema>;
export type CreateBuildInput = z.infer<typeof createBuildBodySchema>;
export type BuildChanges = z.infer<typeof updateBuildBodySchema>;
export type Publication = z.infer<typeof publicationSchema>;
export type BuildSize = z.infer<typeof buildSizeSchema>;
