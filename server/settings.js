import path from 'node:path';
import {z} from 'zod';

const text = z.string('is missing');
const address = (protocol, example) =>
  text.pipe(z.url({protocol, error: `must be an address like ${example}`}));
const webAddress = address(/^https?$/, 'https://example.com').transform(url =>
  url.replace(/\/+$/, ''),
);
const wholeNumber = z.coerce.number('must be a whole number').int().min(0);

const serverSettings = z.object({
  DATABASE_URL: text,
  JWT_SECRET: text.min(32, 'must be at least 32 characters long'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: text,
  IMAP_URL: address(/^imaps?$/, 'imaps://user:password@host').optional(),
  PUBLIC_URL: webAddress,
  OPERATOR_NAME: text.optional(),
  OPERATOR_EMAIL: text.optional(),
  FILES_DIR: text.transform(folder => path.resolve(folder)),
  HOST: text.optional(),
  PORT: wholeNumber.max(65535, 'must be at most 65535').default(3000),
  // The server speaks plain HTTP, so a proxy with TLS stands in front of it.
  TRUSTED_PROXIES: wholeNumber.default(1),
});

const whatsAppSettings = z.object({
  WHATSAPP_TOKEN: text,
  WHATSAPP_PHONE_NUMBER_ID: text,
  WHATSAPP_APP_SECRET: text,
  WHATSAPP_VERIFY_TOKEN: text,
  WHATSAPP_TEMPLATE: text.default('foredue_reminder'),
  WHATSAPP_API_URL: webAddress.default('https://graph.facebook.com/v26.0'),
});

const bucketSettings = z.object({
  S3_BUCKET: text,
  S3_ACCESS_KEY_ID: text,
  S3_SECRET_ACCESS_KEY: text,
  S3_REGION: text.default('us-east-1'),
  S3_ENDPOINT: webAddress.optional(),
});

// Each of these comes all together or not at all.
const OPTIONAL_GROUPS = [whatsAppSettings, bucketSettings];

export class SettingsError extends Error {}

/** The settings in an environment. */
export function readSettings(environment) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const groupsInUse = OPTIONAL_GROUPS.map(group => group.shape).filter(shape =>
    given.some(([name]) => name in shape),
  );
  const {data, error} = serverSettings
    .extend(Object.assign({}, ...groupsInUse))
    .safeParse(Object.fromEntries(given));
  if (error) {
    throw new SettingsError(
      error.issues.map(issue => `${issue.path} ${issue.message}`).join('; '),
    );
  }
  return data;
}
