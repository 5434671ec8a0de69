import {eq, not} from 'drizzle-orm';
import {translatorFor} from '../locales/index.js';
import {ours} from '../members/access.js';
import {notify} from '../notifications/notifications.js';
import {notifications} from '../notifications/tables.js';
import {readersOf} from './access.js';

const MOST_QUOTED = 120;

const graphemes = new Intl.Segmenter();

/** The start of a message on one line, never cut inside a letter or an emoji. */
function quoteFrom(text) {
  const line = text.replace(/\s+/g, ' ');
  const firstLeftOut = [...graphemes.segment(line)][MOST_QUOTED];
  return firstLeftOut ? `${line.slice(0, firstLeftOut.index)}…` : line;
}

/**
 * Those of the people named who can see the thread. Naming another is no reason
 * to refuse: they may have lost access while the message waited on a phone.
 */
export async function mentionedIn(context, thread, uids) {
  const readers = await readersOf(context, thread);
  return readers.filter(({uid}) => uids.includes(uid) && uid !== context.uid);
}

export function notifyMentioned(context, {id, document}, mentioned, text) {
  const sentence = document ? 'mentionOnDocument' : 'mentionInGeneral';
  const values = {
    author: context.member.displayName,
    title: document?.title,
    quote: quoteFrom(text),
  };
  return notify(
    context,
    mentioned.map(({uid, language}) => ({
      uid,
      kind: 'mention',
      authorUid: context.uid,
      text: translatorFor(language)(`messages.${sentence}`, values),
      targetId: id,
      documentId: document?.lastingId,
    })),
  );
}

export const markMentionsRead = (context, thread) =>
  context.db
    .update(notifications)
    .set({read: true})
    .where(
      ours(
        context,
        notifications,
        eq(notifications.uid, context.uid),
        eq(notifications.kind, 'mention'),
        eq(notifications.targetId, thread.id),
        not(notifications.read),
      ),
    );
