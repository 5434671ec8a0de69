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

const removeEntries = (context, condition) =>
  context.db
    .delete(notifications)
    .where(
      ours(
        context,
        notifications,
        ne(notifications.kind, 'mention'),
        condition,
      ),
    );

/** Once a version is renewed, its reminders would be a false alarm. */
export const takeOutOfInboxes = (context, document) =>
  removeEntries(context, eq(notifications.documentId, document.id));

/** A person has one entry a document: the newest takes the last one's place. */
export async function putInInbox(context, notices) {
  if (notices.length === 0) {
    return;
  }
  const byPerson = groupsOf(notices, ({member}) => member.uid);
  await removeEntries(context, or(...byPerson.map(isAboutTheSame)));
  await notify(
    context,
    byPerson.flatMap(onePerDocument).map(each => entryFor(context, each)),
  );
}
