import {and, eq, or} from 'drizzle-orm';
import {groupBy} from 'es-toolkit';
import {isAnyOf} from '../core/database/queries.js';
import {notifications} from '../notifications/tables.js';
import {notify, removeReminderEntries} from '../notifications/writes.js';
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

/** A person has one entry a document: the newest takes the last one's place. */
export async function putInInbox(context, reminders) {
  if (reminders.length === 0) {
    return;
  }
  const byPerson = Object.values(groupBy(reminders, ({member}) => member.uid));
  await removeReminderEntries(context, or(...byPerson.map(isAboutTheSame)));
  await notify(context, byPerson.flatMap(onePerDocument).map(entryFor));
}
