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
  PUBLIC_URL: webAddress,
  FILES_DIR: text.transform(folder => path.resolve(folder)),
  HOST: text.optional(),
  PORT: wholeNumber.max(65535, 'must be at most 65535').default(3000),
  TRUSTED_PROXIES: wholeNumber.default(0),
});

const whatsAppSettings = z.object({
  WHATSAPP_TOKEN: text,
  WHATSAPP_PHONE_NUMBER_ID: text,
  WHATSAPP_APP_SECRET: text,
  WHATSAPP_VERIFY_TOKEN: text,
  WHATSAPP_TEMPLATE: text.default('foredue_reminder'),
  WHATSAPP_API_URL: webAddress.default('https://graph.facebook.com/v26.0'),
});

export class SettingsError extends Error {}

/** The settings in an environment. WhatsApp's come all together or not at all. */
export function readSettings(environment) {
  const given = Object.entries(environment).filter(([, value]) => value);
  const hasWhatsApp = given.some(([name]) => name in whatsAppSettings.shape);
  const {data, error} = serverSettings
    .extend(hasWhatsApp ? whatsAppSettings.shape : {})
    .safeParse(Object.fromEntries(given));
  if (error) {
    throw new SettingsError(
      error.issues.map(issue => `${issue.path} ${issue.message}`).join('; '),
    );
  }
  return data;
}
