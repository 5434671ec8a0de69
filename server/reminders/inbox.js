import {and, eq, ne, or} from 'drizzle-orm';
import {groupsOf} from '../collections.js';
import {isAnyOf} from '../database/queries.js';
import {ours} from '../members/access.js';
import {notify} from '../notifications/notifications.js';
import {notifications} from '../notifications/tables.js';
import {inboxText, onePerDocument} from './wording.js';

const entryFor = (context, notice) => ({
  uid: notice.member.uid,
  kind: notice.step.kind,
  text: inboxText({today: context.today, member: notice.member}, notice),
  targetId: notice.document.id,
  documentId: notice.document.id,
});

const isAboutTheSame = theirs =>
  and(
    eq(notifications.uid, theirs[0].member.uid),
    isAnyOf(
      notifications.documentId,
      theirs.map(({document}) => document.id),
    ),
  );

/** A person has one entry a document: the newest takes the last one's place. */
export async function putInInbox(context, notices) {
  if (notices.length === 0) {
    return;
  }
  const byPerson = groupsOf(notices, ({member}) => member.uid);
  const isOutdated = ours(
    context,
    notifications,
    ne(notifications.kind, 'mention'),
    or(...byPerson.map(isAboutTheSame)),
  );
  await context.db.delete(notifications).where(isOutdated);
  await notify(
    context,
    byPerson.flatMap(onePerDocument).map(each => entryFor(context, each)),
  );
}
