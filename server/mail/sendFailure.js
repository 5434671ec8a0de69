/** Why a message did not go, and whether trying again could help. */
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
