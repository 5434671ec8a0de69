import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {z} from 'zod';
import {withPlainDigits} from '../characters.js';
import {LANGUAGES} from '../format.js';
import {ROLES} from '../permissions.js';
import * as field from './fields.js';

const whatsappNumber = field.line.transform((typed, check) => {
  const phone = parsePhoneNumberFromString(
    withPlainDigits(typed)
      .trim()
      .replace(/^00/, '+')
      // WhatsApp still shows Mexican mobiles with a 1 that is no longer dialled.
      .replace(/^\+52\D*1(?=(\D*\d){10}$)/, '+52'),
  );
  if (!phone?.isValid()) {
    check.addIssue('whatsapp');
  }
  return phone?.number;
});

export const invitation = z.strictObject({
  email: field.email,
  role: z.enum(ROLES),
  displayName: field.orNull(field.line).optional(),
});

export const ownSettings = z
  .strictObject({
    displayName: field.line,
    language: z.enum(LANGUAGES),
    channels: z
      .strictObject({
        inApp: z.boolean(),
        email: z.boolean(),
        whatsapp: z.boolean(),
      })
      .partial(),
    whatsapp: field.orNull(whatsappNumber),
    whatsappOptIn: z.boolean(),
    paymentReminders: z.boolean(),
    summaryEmails: z.boolean(),
    pushToken: field.orNull(field.longText),
  })
  .partial();

export const withNumberForOptIn = schema =>
  schema.refine(({whatsapp, whatsappOptIn}) => whatsapp || !whatsappOptIn, {
    path: ['whatsapp'],
    message: 'whatsapp',
  });

export const memberChanges = ownSettings.extend({
  role: z.enum(ROLES).optional(),
});

export const handover = z.object({successorUid: field.id.optional()});
