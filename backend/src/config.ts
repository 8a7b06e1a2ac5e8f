import { resolve } from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operatorError';

const port = { error: 'must be a number from 0 to 65535' };

const mailCount = z.coerce
  .number({ error: 'must be a whole number from 1 up' })
  .refine((count) => Number.isInteger(count) && count > 0, 'must be a whole number from 1 up');

/** Trusting every address (`/0`) would let any caller choose their own. */
const proxy = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])])
  .refine((address) => !address.endsWith('/0'));

const logLevels = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

const settings = z
  .object({
    PORT: z.coerce.number(port).int(port).min(0, port).max(65535, port).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z
      .url({
        protocol: /^https?$/,
        error: 'must look like https://directory.example.org',
        abort: true,
      })
      .refine((url) => new URL(url).pathname === '/', { error: 'must have no path' })
      .optional(),
    TRUST_PROXY: z
      .string()
      .refine((list) => list.split(',').every((item) => proxy.safeParse(item.trim()).success), {
        error: "must list the proxies' addresses, such as 127.0.0.1 or 10.0.0.0/8, with commas",
      })
      .default('loopback'),
    LOG_LEVEL: z
      .enum(logLevels, { error: `must be one of ${logLevels.join(', ')}` })
      .default('warn'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, {
        error: 'must look like postgres://user:password@host/database',
      })
      .optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' })
      .optional(),
    MAIL_FROM: z.string().includes('@', { error: 'must hold an e-mail address' }).optional(),
    // The defaults fit a Gmail account's day and a Microsoft 365 account's minute.
    MAIL_PER_DAY: mailCount.default(500),
    MAIL_PER_MINUTE: mailCount.default(30),
    OIDC_ISSUER: z
      .url({ protocol: /^https?$/, error: 'must look like https://accounts.example.org' })
      .optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    OIDC_NAME: z.string().optional(),
  })
  .superRefine((env, check) => {
    for (const [given, needed] of [
      ['SMTP_URL', 'MAIL_FROM'],
      ['OIDC_ISSUER', 'OIDC_CLIENT_ID'],
      ['OIDC_CLIENT_ID', 'OIDC_ISSUER'],
    ] as const) {
      if (env[given] && !env[needed]) {
        check.addIssue({
          code: 'custom',
          path: [needed],
          message: `is needed when ${given} is set`,
        });
      }
    }
  });

export interface Config {
  port: number;
  host: string;
  /** An origin, with no slash at the end. */
  publicUrl: string;
  /** The reverse proxies whose forwarded client addresses are believed. */
  trustProxy: string;
  logLevel: (typeof logLevels)[number];
  dataDir: string;
  databaseUrl: string | undefined;
  smtpUrl: string | undefined;
  mailFrom: string;
  mailPerDay: number;
  mailPerMinute: number;
  oidc:
    | { issuer: string; clientId: string; clientSecret: string | undefined; name: string }
    | undefined;
}

export function readConfig(environment: Record<string, string | undefined>): Config {
  // Compose files pass a setting that was left out as empty text.
  const parsed = settings.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value)),
  );
  if (!parsed.success) {
    const lines = parsed.error.issues.map(
      (issue) => `The setting ${issue.path.join('.')} ${issue.message}.`,
    );
    throw new OperatorError([...new Set(lines)].join('\n'));
  }
  const env = parsed.data;
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL ? new URL(env.PUBLIC_URL).origin : `http://localhost:${env.PORT}`,
    trustProxy: env.TRUST_PROXY,
    logLevel: env.LOG_LEVEL,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? 'Church Directory <directory@localhost>',
    mailPerDay: env.MAIL_PER_DAY,
    mailPerMinute: env.MAIL_PER_MINUTE,
    oidc:
      env.OIDC_ISSUER && env.OIDC_CLIENT_ID
        ? {
            issuer: env.OIDC_ISSUER,
            clientId: env.OIDC_CLIENT_ID,
            clientSecret: env.OIDC_CLIENT_SECRET,
            name: env.OIDC_NAME ?? new URL(env.OIDC_ISSUER).hostname,
          }
        : undefined,
  };
}
