import { z } from 'zod';

import { buildSummarySchema, linkTokenQuerySchema } from '../builds/builds.schemas.js';
import { reportReasonEnum } from '../shared/database/tables/enums.js';
import { timestampSchema } from '../shared/http/common.schemas.js';
import { createPageSchema, pageQuerySchema } from '../shared/http/pagination.js';

const reportReasonSchema = z.enum(reportReasonEnum.enumValues).meta({ id: 'ReportReason' });

export const newReportSchema = linkTokenQuerySchema.extend({
  buildId: z.uuid(),
  reason: reportReasonSchema,
});

export const reportQueueQuerySchema = pageQuerySchema.extend({
  status: z.enum(['open', 'hidden']).default('open'),
});

const reportedBuildSchema = z
  .object({
    build: buildSummarySchema,
    reportCount: z.int(),
    reasons: z.array(reportReasonSchema),
    lastReportedAt: timestampSchema.nullable().describe('Null for a hidden build without reports'),
  })
  .meta({ id: 'ReportedBuild' });

export const reportQueueSchema = createPageSchema(reportedBuildSchema)
  .extend({ openCount: z.int().describe('The number of builds with an open report') })
  .meta({ id: 'ReportQueue' });

export type ReportReason = z.infer<typeof reportReasonSchema>;
export type NewReport = z.infer<typeof newReportSchema>;
export type ReportQueueQuery = z.infer<typeof reportQueueQuerySchema>;
export type ReportQueue = z.infer<typeof reportQueueSchema>;
