import {SendFailure} from '../core/mail/sendFailure.js';

const TIMEOUT_MS = 2 * 60_000;

// The Cloud API's error codes for rate limits and its own passing faults.
const PASSING = [
  1, 2, 4, 80007, 130429, 131000, 131016, 131048, 131056, 131057, 133004,
  2494100,
];
// A dead token, a missing permission, an unpaid bill, an unregistered sender,
// a restricted account, or a template that is missing, unapproved or paused.
const SETUP_FAULTS = [
  0, 3, 10, 190, 200, 368, 131005, 131031, 131037, 131042, 132000, 132001,
  132015, 132016, 133010,
];
const UNDELIVERABLE = 131026;

export function failureFor(code, cause) {
  if (SETUP_FAULTS.includes(code)) {
    // The operator can mend these, so the message is kept.
    return new SendFailure('whatsapp_setup', {cause});
  }
  if (!Number.isInteger(code) || PASSING.includes(code)) {
    return new SendFailure('whatsapp_unavailable', {cause});
  }
  const reason =
    code === UNDELIVERABLE ? 'whatsapp_undeliverable' : 'whatsapp_refused';
  return new SendFailure(reason, {permanent: true, cause});
}

// Unlike a refused connection, these can come after the request has arrived.
const CUT_OFF = ['UND_ERR_SOCKET', 'ECONNRESET'];

const mayHaveArrived = error =>
  error.name === 'TimeoutError' || CUT_OFF.includes(error.cause?.code);

export function createWhatsApp(settings) {
  const url = `${settings.WHATSAPP_API_URL}/${settings.WHATSAPP_PHONE_NUMBER_ID}/messages`;

  async function post(message) {
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          Authorization: `Bearer ${settings.WHATSAPP_TOKEN}`,
          'Content-Type': 'application/json',
        },
        body: JSON.stringify(message),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      return await response.json();
    } catch (error) {
      throw mayHaveArrived(error)
        ? new SendFailure('unconfirmed', {cause: error})
        : failureFor(undefined, error);
    }
  }

  return {
    /** Gives the message's id. That means accepted: it may yet fail by webhook. */
    async send({to, language, parameters}) {
      const {messages, error} = await post({
        messaging_product: 'whatsapp',
        recipient_type: 'individual',
        to,
        type: 'template',
        template: {
          name: settings.WHATSAPP_TEMPLATE,
          language: {policy: 'deterministic', code: language},
          components: [
            {
              type: 'body',
              parameters: parameters.map(text => ({type: 'text', text})),
            },
          ],
        },
      });
      if (!messages) {
        throw failureFor(error?.code, new Error(error?.message));
      }
      return messages[0].id;
    },
  };
}
