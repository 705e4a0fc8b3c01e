import { z } from 'zod';

import { meshQualityEnum, planEnum, quotaPeriodEnum } from '../shared/database/tables/enums.js';

export const planIdSchema = z.enum(planEnum.enumValues).meta({ id: 'PlanId' });
export const badgeSchema = z.enum(['none', 'master']).meta({ id: 'UserBadge' });
export const meshQualitySchema = z.enum(meshQualityEnum.enumValues).meta({ id: 'MeshQuality' });
export const quotaPeriodSchema = z.enum(quotaPeriodEnum.enumValues).meta({ id: 'QuotaPeriod' });

export const planDefinitionSchema = z
  .object({
    id: planIdSchema,
    modelLimit: z.int(),
    quotaPeriod: quotaPeriodSchema,
    minPhotoCount: z.int(),
    maxPhotoCount: z.int(),
    meshQuality: meshQualitySchema,
    hasAr: z.boolean(),
    hasExport: z.boolean(),
    hasPriority: z.boolean(),
    badge: badgeSchema,
    productId: z.string().nullable(),
  })
  .meta({ id: 'PlanDefinition' });

export type PlanId = z.infer<typeof planIdSchema>;
export type PlanDefinition = z.infer<typeof planDefinitionSchema>;
