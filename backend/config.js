import path from 'node:path';
import { z } from 'zod';
import { SetupError } from './errors.js';

const BUILT_WEB_APP = path.resolve(import.meta.dirname, '../frontend/dist');

const url = (protocol, example) => z.url({ protocol, error: `must look like ${example}` }).optional();
const folder = (fallback) =>
  z
    .string()
    .prefault(fallback)
    .transform((value) => path.resolve(value));
const wholeNumber = (min, max) => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};
const list = (item) =>
  z
    .preprocess(
      (value) => (typeof value === 'string' ? value.split(/[\s,;]+/).filter(Boolean) : value),
      z.array(item),
    )
    .default([]);

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  'must list addresses, ranges such as 10.0.0.0/8, "loopback" or "uniquelocal"',
);

// keytool writes a fingerprint with colons, and apksigner without.
const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:?){32}$/, 'must list SHA-256 fingerprints, each 32 pairs of hexadecimal digits')
  .transform((text) => text.match(/\w\w/g).join(':'));

/** Each setting: its environment variable and its rule. */
const SETTINGS = {
  port: ['PORT', wholeNumber(0, 65535).default(8000)],
  host: ['CONVOY_HOST', z.string().default('127.0.0.1')],
  dataDir: ['DATA_DIR', folder('data')],
  webDir: ['WEB_DIR', folder(BUILT_WEB_APP)],
  map: [
    'MAP',
    // Split only after ".pbf" or before a URL, since a path may hold spaces and commas.
    z.preprocess(
      (value) => (typeof value === 'string' ? value.split(/(?<=\.pbf)[\s,;]+|[\s,;]+(?=https?:)/i) : value),
      z.array(z.string()).optional(),
    ),
  ],
  country: [
    'COUNTRY',
    z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{2}$/, 'must be a two-letter country code, such as AD')
      .optional(),
  ],
  trafficFile: ['TRAFFIC_FILE', z.string().optional()],
  databaseUrl: ['DATABASE_URL', url(/^postgres(ql)?$/, 'postgres://user:password@host:5432/convoy')],
  redisUrl: ['REDIS_URL', url(/^rediss?$/, 'redis://host:6379')],
  smtpUrl: ['SMTP_URL', url(/^smtps?$/, 'smtp://user:password@host:587')],
  mailFrom: [
    'MAIL_FROM',
    z.string().includes('@', 'must hold an address').default('Convoy <convoy@localhost>'),
  ],
  signUp: [
    'SIGN_UP',
    z
      .string()
      .toLowerCase()
      .pipe(z.enum(['open', 'invite'], 'must be open or invite'))
      .default('open'),
  ],
  accountQuotaMb: ['ACCOUNT_QUOTA_MB', wholeNumber(1, 1_000_000).default(200)],
  trustProxy: ['TRUST_PROXY', list(proxyAddress)],
  corsOrigins: [
    'CORS_ORIGINS',
    list(
      z.url({ protocol: /^https?$/, error: 'must list web addresses' }).transform((to) => new URL(to).origin),
    ),
  ],
  appleAppId: [
    'APPLE_APP_ID',
    z
      .string()
      .regex(
        /^[A-Z\d]{10}\.[\w.-]+$/,
        'must be the team id and the bundle id, such as AB12CD34EF.org.example.convoy',
      )
      .optional(),
  ],
  androidAppId: [
    'ANDROID_APP_ID',
    z
      .string()
      .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be a package name, such as org.example.convoy')
      .optional(),
  ],
  androidCertSha256: ['ANDROID_CERT_SHA256', list(fingerprint)],
  maxConnections: ['MAX_CONNECTIONS', wholeNumber(1, 1_000_000).default(20_000)],
  maxConnectionsPerAddress: ['MAX_CONNECTIONS_PER_ADDRESS', wholeNumber(1, 1_000_000).default(500)],
  rateLimits: ['RATE_LIMITS', z.union([z.boolean(), z.stringbool()], 'must be on or off').default(true)],
  logLevel: [
    'LOG_LEVEL',
    z
      .string()
      .toLowerCase()
      .pipe(z.enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info'))
      .default('warn'),
  ],
};

const settings = Object.entries(SETTINGS);

export const VARIABLES = settings.map(([, [variable]]) => variable);

const schema = z
  .object({
    ...Object.fromEntries(settings.map(([name, [, rule]]) => [name, rule])),
    inMemory: z.boolean().default(false),
  })
  .refine((config) => !config.redisUrl || config.databaseUrl, {
    path: ['redisUrl'],
    error: 'joins several nodes, which must share a PostgreSQL database: set DATABASE_URL too',
  })
  .refine((config) => Boolean(config.androidAppId) === config.androidCertSha256.length > 0, {
    path: ['androidAppId'],
    error: 'and ANDROID_CERT_SHA256 must be set together',
  });

/** The options that an environment sets. A blank variable counts as unset. */
export const optionsFromEnvironment = (env) =>
  Object.fromEntries(settings.map(([name, [variable]]) => [name, env[variable]?.trim() || undefined]));

/** Checks the options and fills in defaults. Messages never repeat a value, which may hold a password. */
export function readConfig(options = {}) {
  const { data, error } = schema.safeParse(options);
  if (data) return data;
  const problems = error.issues.map(
    ({ path: [name], message }) => `${SETTINGS[name]?.[0] ?? name} ${message}.`,
  );
  throw new SetupError([...new Set(problems)].join('\n'));
}
