import {ImapFlow} from 'imapflow';

// More than any mail server passes on.
const MAX_MAIL_BYTES = 60 * 1024 * 1024;

export function createMailReader({IMAP_URL}, log) {
  const {protocol, hostname, port, username, password, pathname} = new URL(
    IMAP_URL,
  );
  const options = {
    host: hostname,
    port: Number(port) || undefined,
    secure: protocol === 'imaps:',
    auth: {
      user: decodeURIComponent(username),
      pass: decodeURIComponent(password),
    },
    disableAutoIdle: true,
    logger: false,
  };

  return {
    /** A mail is marked read once `take(source)` has succeeded. One that fails comes again the next time. */
    async forEachUnread(take) {
      const client = new ImapFlow(options).on('error', error =>
        log.warn({err: error}, 'lost the mailbox'),
      );
      try {
        await client.connect();
        await client.mailboxOpen(
          decodeURIComponent(pathname.slice(1)) || 'INBOX',
        );
        for (const uid of await client.search({seen: false}, {uid: true})) {
          const {source} = await client.fetchOne(
            uid,
            {source: {maxLength: MAX_MAIL_BYTES}},
            {uid: true},
          );
          await take(source).then(
            () => client.messageFlagsAdd(uid, ['\\Seen'], {uid: true}),
            error => log.error({err: error}, 'a mail could not be taken'),
          );
        }
      } finally {
        client.close();
      }
    },
  };
}
