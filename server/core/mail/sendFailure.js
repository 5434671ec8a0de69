import {setTimeout as sleep} from 'node:timers/promises';

/**
 * Why a message did not go, and whether trying again could help. With the
 * reason `unconfirmed` it was handed over, and may well have arrived.
 */
export class SendFailure extends Error {
  constructor(reason, {permanent = false, cause} = {}) {
    super(reason, {cause});
    Object.assign(this, {reason, permanent});
  }
}

/** Waits for a send, and gives its failure or null. */
export async function failureOf({log}, sending) {
  try {
    await sending;
    return null;
  } catch (error) {
    if (!(error instanceof SendFailure)) {
      throw error;
    }
    log.warn({err: error}, 'a message was not sent');
    return error;
  }
}

// The phone gives up on a call after 15 seconds.
const PATIENCE_MS = 10_000;

/** The same for a person who is waiting: a slow send goes on without them. */
export const promptFailureOf = (context, sending) =>
  Promise.race([
    failureOf(context, sending),
    sleep(PATIENCE_MS, null, {ref: false}),
  ]);
