import {STEP_KINDS} from '@foredue/domain/reminders';
import {and, eq, inArray, or} from 'drizzle-orm';
import {groupsOf} from '../collections.js';
import {isAnyOf} from '../database/queries.js';
import {ours} from '../members/access.js';
import {notify} from '../notifications/notifications.js';
import {notifications} from '../notifications/tables.js';
import {onePerDocument} from './wording.js';

const entryFor = ({member, step, document}) => ({
  uid: member.uid,
  kind: step.kind,
  targetId: document.id,
  documentId: document.lastingId,
});

const isAboutTheSame = theirs =>
  and(
    eq(notifications.uid, theirs[0].member.uid),
    isAnyOf(
      notifications.documentId,
      theirs.map(({document}) => document.lastingId),
    ),
  );

const removeEntries = (context, condition) =>
  context.db
    .delete(notifications)
    .where(
      ours(
        context,
        notifications,
        inArray(notifications.kind, STEP_KINDS),
        condition,
      ),
    );

/** Once a document is renewed, archived or no longer near its expiry. */
export async function withdrawFalseAlarms(context, {status, lastingId}) {
  if (status === 'active' || status === 'archived') {
    await removeEntries(context, eq(notifications.documentId, lastingId));
  }
}

/** A person has one entry a document: the newest takes the last one's place. */
export async function putInInbox(context, notices) {
  if (notices.length === 0) {
    return;
  }
  const byPerson = groupsOf(notices, ({member}) => member.uid);
  await removeEntries(context, or(...byPerson.map(isAboutTheSame)));
  await notify(context, byPerson.flatMap(onePerDocument).map(entryFor));
}
