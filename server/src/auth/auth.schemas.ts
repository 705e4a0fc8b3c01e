import { z } from 'zod';

export const authorizationGrantSchema = z.object({
  code: z.string().regex(/^[\w-]{1,200}$/),
  codeVerifier: z.string().max(128),
  redirectUri: z.string().max(500),
});

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });

export const sessionTokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'SessionTokens' });

export type AuthorizationGrant = z.infer<typeof authorizationGrantSchema>;
export type SessionTokens = z.infer<typeof sessionTokensSchema>;
