import {createTransport} from 'nodemailer';
import {renderLetter} from './letter.js';
import {SendFailure} from './sendFailure.js';
import {finalRefusalIn} from './smtpReplies.js';

// RFC 5321 gives a server ten minutes to answer a message.
const ANSWER_TIMEOUT_MS = 10 * 60_000;

function asSendFailure(cause, wasHandedOver) {
  const refusal = finalRefusalIn(cause);
  if (refusal) {
    return new SendFailure(refusal, {permanent: true, cause});
  }
  const mayHaveArrived = wasHandedOver && !cause.responseCode;
  return new SendFailure(mayHaveArrived ? 'unconfirmed' : 'mail_unavailable', {
    cause,
  });
}

/** Nodemailer reads a message to its end only once the server has asked for it. */
function reportHandOver({message, data}, done) {
  message.processFunc(stream => stream.once('end', data.onHandedOver));
  done();
}

export function createMailer({SMTP_URL, MAIL_FROM, PUBLIC_URL}) {
  const transport = createTransport(
    {
      url: SMTP_URL,
      pool: true,
      // More than a sweep sends at once, so a sign-in code never waits behind reminders.
      maxConnections: 24,
      maxRequeues: 1,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: ANSWER_TIMEOUT_MS,
    },
    {from: MAIL_FROM, headers: {'Auto-Submitted': 'auto-generated'}},
  ).use('stream', reportHandOver);
  const {hostname} = new URL(PUBLIC_URL);

  return {
    /** A message sent again with the same `id` has the same Message-ID. */
    async send({to, letter, id}) {
      let wasHandedOver = false;
      const message = {
        ...renderLetter(letter),
        to,
        messageId: id && `<${id}@${hostname}>`,
        headers: letter.unsubscribeUrl && {
          'List-Unsubscribe': `<${letter.unsubscribeUrl}>`,
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        },
        onHandedOver: () => (wasHandedOver = true),
      };
      try {
        await transport.sendMail(message);
      } catch (error) {
        throw asSendFailure(error, wasHandedOver);
      }
    },
    close: () => transport.close(),
  };
}
