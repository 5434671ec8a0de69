import {createTransport} from 'nodemailer';
import {renderLetter} from './letter.js';
import {SendFailure} from './sendFailure.js';

const REFUSALS = {'RCPT TO': 'address_refused', DATA: 'message_refused'};

// "Sign in first", or a refusal on grounds of policy such as "relay denied".
const SENDER_NOT_ALLOWED = /^530|^5\d\d[ -]5\.7\./;

/**
 * Only a refusal of the address or the message is final. What an operator can
 * mend, such as a wrong password, keeps the message to be tried again.
 */
function asSendFailure(cause) {
  const {responseCode, response, command} = cause;
  const refusal =
    responseCode >= 500 &&
    !SENDER_NOT_ALLOWED.test(response) &&
    REFUSALS[command];
  return refusal
    ? new SendFailure(refusal, {permanent: true, cause})
    : new SendFailure('mail_unavailable', {cause});
}

export function createMailer({SMTP_URL, MAIL_FROM, PUBLIC_URL}) {
  const transport = createTransport(
    {
      url: SMTP_URL,
      pool: true,
      maxConnections: 10,
      maxRequeues: 1,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 30_000,
    },
    {from: MAIL_FROM, headers: {'Auto-Submitted': 'auto-generated'}},
  );
  const {hostname} = new URL(PUBLIC_URL);

  return {
    /** A message sent again with the same `id` has the same Message-ID. */
    async send({to, letter, id}) {
      const message = {
        ...renderLetter(letter),
        to,
        messageId: id && `<${id}@${hostname}>`,
      };
      try {
        await transport.sendMail(message);
      } catch (error) {
        throw asSendFailure(error);
      }
    },
    close: () => transport.close(),
  };
}
