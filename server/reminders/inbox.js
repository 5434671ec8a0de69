import {eq, ne} from 'drizzle-orm';
import {groupsOf} from '../collections.js';
import {isAnyOf} from '../database/queries.js';
import {ours} from '../members/access.js';
import {notify} from '../notifications/notifications.js';
import {notifications} from '../notifications/tables.js';
import {inboxText, onePerDocument} from './wording.js';

/** A person has one entry a document: the newest takes the last one's place. */
export async function putInInbox(context, notices) {
  for (const theirs of groupsOf(notices, ({member}) => member.uid)) {
    const {member} = theirs[0];
    const entries = onePerDocument(theirs).map(notice => ({
      uid: member.uid,
      kind: notice.step.kind,
      text: inboxText({...context, member}, notice),
      targetId: notice.document.id,
      documentId: notice.document.id,
    }));
    const isOutdated = ours(
      context,
      notifications,
      eq(notifications.uid, member.uid),
      ne(notifications.kind, 'mention'),
      isAnyOf(
        notifications.documentId,
        entries.map(entry => entry.documentId),
      ),
    );
    await context.db.delete(notifications).where(isOutdated);
    await notify(context, entries);
  }
}
