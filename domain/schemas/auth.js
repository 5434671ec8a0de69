import {z} from 'zod';
import {withPlainDigits} from '../characters.js';
import * as field from './fields.js';

export const CODE_DIGITS = 6;
export const LONG_CODE_DIGITS = 14;

export const codeRequest = z.strictObject({email: field.email});

export const codeAnswer = codeRequest.extend({
  code: z
    .string()
    .overwrite(typed => withPlainDigits(typed).replace(/[\s-]/g, ''))
    .regex(
      new RegExp(`^(\\d{${CODE_DIGITS}}|\\d{${LONG_CODE_DIGITS}})$`),
      'code',
    ),
});

export const refreshRequest = z.strictObject({
  refreshToken: field.longText.min(1, 'required'),
  workspaceId: field.id.nullish(),
});

export const signOutRequest = refreshRequest.or(
  z.strictObject({sessionId: field.id}),
);
