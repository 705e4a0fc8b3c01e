import { z } from 'zod';

export const linkTokenParamsSchema = z.object({ token: z.string() });

export const shareLinkSchema = z
  .object({ url: z.string(), isUnlisted: z.boolean(), canRevoke: z.boolean() })
  .meta({ id: 'ShareLink' });

export type ShareLink = z.infer<typeof shareLinkSchema>;
