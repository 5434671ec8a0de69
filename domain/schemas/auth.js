import {z} from 'zod';
import * as field from './fields.js';

export const codeRequest = z.strictObject({email: field.email});

export const codeAnswer = codeRequest.extend({
  code: z
    .string()
    .overwrite(typed => typed.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'code'),
});

export const refreshRequest = z.strictObject({
  refreshToken: field.longText.min(1, 'required'),
  workspaceId: field.id.nullish(),
});
