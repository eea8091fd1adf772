import { z } from 'zod';
import { isLoopbackHost, isSecureHttpUrl } from './infrastructure/network';

export class SettingsError extends Error {}

const KEY_BYTES = 32;

const requiredSchema = z.string('is required');

export const secureUrlSchema = requiredSchema.refine(
  isSecureHttpUrl,
  'must be an https URL, or an http URL on a loopback host',
);

const encryptionKeysSchema = requiredSchema
  .transform((text) => text.split(',').map((key) => Buffer.from(key.trim(), 'base64')))
  .refine(
    (keys) => keys.every((key) => key.length === KEY_BYTES),
    `must be comma-separated base64 keys of ${KEY_BYTES} bytes`,
  );

const settingsSchema = z
  .object({
    DATABASE_URL: requiredSchema.pipe(
      z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
    ),
    ENCRYPTION_KEYS: encryptionKeysSchema,
    SMTP_URL: requiredSchema.pipe(
      z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    ),
    MAIL_FROM: requiredSchema.includes('@', 'must contain an email address'),
    PUSH_GATEWAY_URL: secureUrlSchema,
    FILE_STORAGE_DIRECTORY: requiredSchema,
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXY: z.string().optional(),
    MAX_REQUESTS_PER_MINUTE: z.coerce.number('must be a positive integer').int().min(1).optional(),
    NOTE_MODEL_URL: secureUrlSchema.optional(),
    NOTE_MODEL_NAME: z.string().optional(),
    NOTE_MODEL_API_KEY: z.string().optional(),
  })
  .refine((settings) => !settings.TLS_CERT_FILE === !settings.TLS_KEY_FILE, {
    path: ['TLS_CERT_FILE'],
    error: 'and TLS_KEY_FILE must be set together',
  })
  .refine(
    (settings) => isLoopbackHost(settings.HOST) || settings.TLS_CERT_FILE || settings.TRUSTED_PROXY,
    { path: ['HOST'], error: 'must be loopback unless TLS_CERT_FILE or TRUSTED_PROXY is set' },
  );

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;

  const messages = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new SettingsError(messages.join('\n'));
}
