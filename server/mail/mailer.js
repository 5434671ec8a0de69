import {createTransport} from 'nodemailer';
import {renderLetter} from './letter.js';
import {SendFailure} from './sendFailure.js';

// A 5xx to any other command, such as a wrong password, is the server's own
// trouble. An operator can mend it, so the message is kept and tried again.
const REFUSALS = {'RCPT TO': 'address_refused', DATA: 'message_refused'};

function asSendFailure(cause) {
  const refusal = cause.responseCode >= 500 && REFUSALS[cause.command];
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
