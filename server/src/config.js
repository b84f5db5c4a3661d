import { resolve } from 'node:path';
import { z } from 'zod';

export class ConfigError extends Error {}

const environmentSchema = z.object({
    DATABASE_URL: z
        .string('is required, for example postgres://user:password@host:5432/noonbell')
        .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://'),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    PUBLIC_URL: z.url({
        protocol: /^https?$/,
        error: 'must be the address that phones use, for example https://noonbell.example.com',
    }),
    SECRET_KEY: z
        .string('is required; generate one with: openssl rand -base64 32')
        .min(32, 'must have at least 32 characters'),
    FILES_DIRECTORY: z.string('is required: the directory for documents and attachments'),
    SMTP_URL: z.url({
        protocol: /^smtps?$/,
        error: 'must be an SMTP address, for example smtps://user:password@mail.example.com',
    }),
    MAIL_FROM: z.string('is required, for example "Noonbell <noonbell@example.com>"').includes('@'),
    TRUSTED_PROXIES: z
        .string()
        .transform(value => value.split(',').map(address => address.trim()))
        .pipe(
            z.array(
                z.union(
                    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
                    'must be comma-separated IP addresses or CIDR ranges',
                ),
            ),
        )
        .default([]),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Validates environment variables. Throws a ConfigError that lists every invalid one. */
export function loadConfig(environment) {
    const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
    const { data, error } = environmentSchema.safeParse(Object.fromEntries(definedEntries));
    if (error) {
        const lines = error.issues.map(issue => `  ${issue.path[0]}: ${issue.message}`);
        throw new ConfigError(['Invalid settings:', ...lines].join('\n'));
    }
    return {
        databaseUrl: data.DATABASE_URL,
        databasePoolSize: data.DATABASE_POOL_SIZE,
        host: data.HOST,
        port: data.PORT,
        publicUrl: data.PUBLIC_URL.replace(/\/$/, ''),
        secretKey: data.SECRET_KEY,
        filesDirectory: resolve(data.FILES_DIRECTORY),
        smtpUrl: data.SMTP_URL,
        mailFrom: data.MAIL_FROM,
        trustedProxies: data.TRUSTED_PROXIES,
        logLevel: data.LOG_LEVEL,
    };
}
