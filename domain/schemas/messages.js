import {z} from 'zod';
import * as field from './fields.js';

/** The workspace's channel. Every other thread has its document's lasting id. */
export const GENERAL = 'general';

const threadId = z.union([z.literal(GENERAL), field.id]).default(GENERAL);

export const messageText = field.longText.min(1, 'required');

export const messageFilters = z.object({threadId});

export const newMessage = z.strictObject({
  id: field.id.optional(),
  threadId,
  text: messageText,
  mentions: z.array(field.id).default([]),
});

/** The position of the last message that its reader has seen. */
export const readMark = z.strictObject({position: z.int().min(1)});
