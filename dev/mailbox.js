import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

const smtpError = (responseCode, message) =>
  Object.assign(new Error(message), {responseCode});

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox({port = 0, onMessage} = {}) {
  const mailbox = {
    messages: [],
    // While this is set, every recipient is turned away for the time being.
    isDown: false,
    // These addresses are refused for good.
    unknownAddresses: new Set(),
    to: address => mailbox.messages.filter(({to}) => to === address),
    lastCodeFor: address =>
      mailbox
        .to(address)
        .flatMap(({subject}) => subject.match(/^\d{6}/) ?? [])
        .at(-1),
  };

  function refusalOf(address) {
    if (mailbox.isDown) {
      return smtpError(451, 'Try again later');
    }
    return mailbox.unknownAddresses.has(address)
      ? smtpError(550, 'No such user')
      : null;
  }

  async function keep(stream, {envelope}) {
    const {subject, text, html, messageId, date} = await simpleParser(stream, {
      skipTextToHtml: true,
    });
    const to = envelope.rcptTo[0].address;
    const message = {to, subject, text, html, messageId, date};
    mailbox.messages.push(message);
    await onMessage?.(message);
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 10,
    onRcptTo: ({address}, _session, done) => done(refusalOf(address)),
    onData: (stream, session, done) => keep(stream, session).then(done, done),
  });
  // A sender that dies mid-message is no reason for the mailbox to.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    close: () => new Promise(resolve => smtp.close(resolve)),
  });
}
