import MailComposer from 'nodemailer/lib/mail-composer';

/** A mail's bytes, from a message as Nodemailer takes it. */
export const composeMail = message =>
  new MailComposer(message).compile().build();

/** The server's own mailbox, in memory. */
export function createFakeMailReader() {
  const unread = [];
  return {
    deliver: async message => unread.push(await composeMail(message)),
    async forEachUnread(take) {
      while (unread.length > 0) {
        await take(unread[0]);
        unread.shift();
      }
    },
  };
}
