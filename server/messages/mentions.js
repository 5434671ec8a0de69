import {uidsMentionedIn} from '@foredue/domain/mentions';
import {eq, lte, not} from 'drizzle-orm';
import {ofWorkspace} from '../core/access/membership.js';
import {teamOf} from '../members/members.js';
import {notifications} from '../notifications/tables.js';
import {notify} from '../notifications/writes.js';
import {readersOf} from './access.js';

/**
 * Those named by uid or in the text who can see the thread. Naming another is no reason
 * to refuse: they may have lost access while the message waited on a phone.
 */
export async function mentionedIn(context, thread, {text, mentions}) {
  const uids = [...mentions, ...uidsMentionedIn(text, await teamOf(context))];
  const readers = await readersOf(context, thread);
  return readers.filter(({uid}) => uids.includes(uid) && uid !== context.uid);
}

export function notifyMentioned(context, {id, document}, mentioned, message) {
  return notify(
    context,
    mentioned.map(({uid}) => ({
      uid,
      kind: 'mention',
      authorUid: context.uid,
      messagePosition: message.position,
      targetId: id,
      documentId: document?.lastingId,
    })),
  );
}

export const markMentionsRead = (context, thread, readUpTo) =>
  context.db
    .update(notifications)
    .set({read: true})
    .where(
      ofWorkspace(
        context,
        notifications,
        eq(notifications.uid, context.uid),
        eq(notifications.kind, 'mention'),
        eq(notifications.targetId, thread.id),
        lte(notifications.messagePosition, readUpTo),
        not(notifications.read),
      ),
    );
