import { z } from 'zod';
import type { AppSettings } from './dependencies';

const PRIVATE_NETWORK_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const httpUrlSchema = z
    .string()
    .check(z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }));
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

// Trusting every hop would let a client choose its own address, so `true` means private networks.
const trustedProxiesSchema = z.union(
    [
        z.stringbool().transform((isTrusted) => (isTrusted ? PRIVATE_NETWORK_RANGES : [])),
        listSchema.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))),
    ],
    { error: 'must be true, false, or a comma-separated list of IP addresses and CIDR ranges' },
);

const commonSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    SMTP_URL: z.string().check(z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s) URL' })),
    MAIL_FROM: z.string().regex(/^.*[^\s<]@[^\s@]+$/, 'must contain an e-mail address'),
    AUTH_SECRET: z.string().min(32, 'must have 32 characters or more'),
    PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUST_PROXY: trustedProxiesSchema.default([]),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(3000),
    AUTH_RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(30),
});

const directorySchema = commonSchema.extend({
    MEDIA_DIRECTORY: z.string('is required unless S3_ENDPOINT is set'),
});

const s3Schema = commonSchema.extend({
    MEDIA_DIRECTORY: z.never('cannot be combined with S3_ENDPOINT').optional(),
    S3_ENDPOINT: httpUrlSchema,
    S3_BUCKET: z.string(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string(),
    S3_SECRET_ACCESS_KEY: z.string(),
});

export type StorageConfig =
    | { directory: string }
    | {
          endpoint: string;
          bucket: string;
          region: string;
          accessKeyId: string;
          secretAccessKey: string;
      };

export interface Config {
    databaseUrl: string;
    smtpUrl: string;
    mailFrom: string;
    host: string;
    port: number;
    storage: StorageConfig;
    settings: AppSettings;
}

type Variables = z.infer<typeof directorySchema | typeof s3Schema>;

function parseVariables(environment: NodeJS.ProcessEnv): Variables {
    // An empty value, as .env.example has, counts as unset.
    const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
    const variables = Object.fromEntries(entries.filter(([, value]) => value));

    const schema = variables.S3_ENDPOINT ? s3Schema : directorySchema;
    const result = schema.safeParse(variables, {
        error: (issue) => (issue.input === undefined ? 'is required' : undefined),
    });
    if (result.success) return result.data;

    const lines = result.error.issues.map(
        (issue) => `  ${String(issue.path[0])}: ${issue.message}`,
    );
    throw new Error(['invalid environment variables', ...lines].join('\n'));
}

function getStorageConfig(variables: Variables): StorageConfig {
    if (variables.MEDIA_DIRECTORY !== undefined) return { directory: variables.MEDIA_DIRECTORY };
    return {
        endpoint: variables.S3_ENDPOINT,
        bucket: variables.S3_BUCKET,
        region: variables.S3_REGION,
        accessKeyId: variables.S3_ACCESS_KEY_ID,
        secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    };
}

/** Throws an error that names every missing or malformed variable, and quotes no value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
    const variables = parseVariables(environment);
    return {
        databaseUrl: variables.DATABASE_URL,
        smtpUrl: variables.SMTP_URL,
        mailFrom: variables.MAIL_FROM,
        host: variables.HOST,
        port: variables.PORT,
        storage: getStorageConfig(variables),
        settings: {
            authSecret: variables.AUTH_SECRET,
            publicUrl: variables.PUBLIC_URL,
            trustedProxies: variables.TRUST_PROXY,
            rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
            authRateLimitPerMinute: variables.AUTH_RATE_LIMIT_PER_MINUTE,
        },
    };
}
