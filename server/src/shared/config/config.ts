import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const originSchema = httpUrlSchema.transform((url) => new URL(url).origin);

/** Parses a comma-separated setting. */
function createListSchema<Item>(itemSchema: z.ZodType<Item, string>): z.ZodType<Item[], string> {
  return z
    .string()
    .transform((list) => list.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

// .env.example describes each setting.
const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    PUBLIC_URL: originSchema,
    SECRET_KEY: z.string().min(32),
    OPERATOR_NAME: z.string(),
    SUPPORT_EMAIL: z.email(),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.email().optional(),

    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    TRUSTED_PROXIES: createListSchema(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
    ).default(['127.0.0.1', '::1']),
    WEB_CLIENT_ORIGINS: createListSchema(originSchema).default([]),
    RATE_LIMIT_MULTIPLIER: z.coerce.number().int().min(1).max(100_000).default(1),

    MEDIA_DIRECTORY: z.string().optional(),
    S3_BUCKET_URL: httpUrlSchema.optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    WORKER_CONCURRENCY: z.coerce.number().int().min(1).default(1),

    APPLICATION_ID: z.string().default('com.brickorbit.app'),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}$/)
      .optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
      z
        .string()
        .toUpperCase()
        .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/)
    ).default([]),
    APP_STORE_URL: httpUrlSchema.optional(),
    PLAY_STORE_URL: httpUrlSchema.optional(),
    APP_STORE_ROOT_CERTIFICATE_PATH: z.string().optional(),
    APP_STORE_ENVIRONMENTS: createListSchema(z.enum(['Production', 'Sandbox'])).default([
      'Production',
    ]),
  })
  .refine(
    (config) => config.MEDIA_DIRECTORY ?? config.S3_BUCKET_URL,
    'MEDIA_DIRECTORY or S3_BUCKET_URL is required'
  )
  .refine(
    (config) => !config.S3_BUCKET_URL || (config.S3_ACCESS_KEY_ID && config.S3_SECRET_ACCESS_KEY),
    'S3_BUCKET_URL requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY'
  );

export type Config = z.infer<typeof configSchema>;

/** Throws an error that lists every missing or invalid setting. An empty value counts as missing. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(settings);
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
