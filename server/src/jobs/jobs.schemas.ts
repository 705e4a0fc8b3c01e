import { z } from 'zod';

import { angleSchema } from '../photos/photos.schemas.js';
import { failureReasonEnum, jobStageEnum } from '../shared/database/tables/enums.js';

export const progressSchema = z
  .object({
    stage: z.enum(jobStageEnum.enumValues).meta({ id: 'BuildStage' }),
    percent: z.int(),
    etaSeconds: z.int(),
  })
  .meta({ id: 'BuildProgress' });

const failureCodeSchema = z.enum(failureReasonEnum.enumValues).meta({ id: 'FailureCode' });

export const failureSchema = z
  .object({
    code: failureCodeSchema,
    angle: angleSchema.nullable(),
    canRetry: z.boolean(),
  })
  .meta({ id: 'BuildFailure' });

export type Progress = z.infer<typeof progressSchema>;
export type Failure = z.infer<typeof failureSchema>;
