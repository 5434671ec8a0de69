import {EventEmitter, once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

const smtpError = (responseCode, message) =>
  Object.assign(new Error(message), {responseCode});

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox({port = 0, onMessage} = {}) {
  const emptyAndWorking = () => ({
    messages: [],
    // The sender is told that its message was taken only once this is done.
    onMessage,
    // While this is set, every recipient is turned away for the time being.
    isDown: false,
    // While this holds a reply, such as '550 5.4.5 Over quota', every recipient gets it.
    refusesWith: null,
    // While this is set, a message is taken and the line is cut with no answer.
    hangsUp: false,
    // These addresses are refused for good.
    unknownAddresses: new Set(),
  });
  const mailbox = {
    ...emptyAndWorking(),
    reset: () => Object.assign(mailbox, emptyAndWorking()),
    to: address => mailbox.messages.filter(({to}) => to === address),
    lastCodeFor: address =>
      mailbox
        .to(address)
        .flatMap(({subject}) => subject.match(/^\d{6,}/) ?? [])
        .at(-1),

    /** Keeps senders waiting with their message on the wire, until released. */
    holdAnswers() {
      const events = new EventEmitter();
      const released = once(events, 'release');
      mailbox.onMessage = () => {
        events.emit('arrival');
        return released;
      };
      return {
        firstArrival: once(events, 'arrival'),
        release: () => events.emit('release'),
      };
    },
  };

  function refusalOf(address) {
    if (mailbox.isDown) {
      return smtpError(451, 'Try again later');
    }
    if (mailbox.refusesWith) {
      const [code, ...words] = mailbox.refusesWith.split(' ');
      return smtpError(Number(code), words.join(' '));
    }
    return mailbox.unknownAddresses.has(address)
      ? smtpError(550, '5.1.1 No such user')
      : null;
  }

  async function keep(stream, {id, envelope}) {
    const {subject, text, html, messageId, date, headers} = await simpleParser(
      stream,
      {
        skipTextToHtml: true,
      },
    );
    const to = envelope.rcptTo[0].address;
    const message = {
      to,
      subject,
      text,
      html,
      messageId,
      date,
      size: stream.byteLength,
      unsubscribeUrl: headers.get('list')?.unsubscribe.url,
    };
    mailbox.messages.push(message);
    await mailbox.onMessage?.(message);
    if (mailbox.hangsUp) {
      [...smtp.connections].find(connection => connection.id === id).close();
    }
  }

  async function listenOn(wantedPort) {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      greetingDelay: 0,
      closeTimeout: 10,
      onRcptTo: ({address}, _session, done) => done(refusalOf(address)),
      onData: (stream, session, done) => keep(stream, session).then(done, done),
    });
    // A sender that dies mid-message is no reason for the mailbox to.
    server.on('error', () => {});
    await once(server.listen(wantedPort, '127.0.0.1'), 'listening');
    return server;
  }

  let smtp = await listenOn(port);
  const address = smtp.server.address();
  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${address.port}`,
    close: () => new Promise(resolve => smtp.close(resolve)),
    async reopen() {
      smtp = await listenOn(address.port);
    },
  });
}
