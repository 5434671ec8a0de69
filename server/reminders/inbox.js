import {and, eq, or} from 'drizzle-orm';
import {groupBy} from 'es-toolkit';
import {notifications} from '../notifications/tables.js';
import {
  isAbout,
  notify,
  openingOf,
  removeReminderEntries,
} from '../notifications/writes.js';
import {onePerItem} from './wording.js';

const entryFor = ({member, step, item}) => ({
  uid: member.uid,
  kind: step.kind,
  details: {expiryDate: step.expiryDate},
  ...openingOf(item),
});

const isAboutTheSame = theirs =>
  and(
    eq(notifications.uid, theirs[0].member.uid),
    isAbout(theirs.map(({item}) => item)),
  );

/** A person has one reminder an item: the newest takes the last one's place. */
export async function putInInbox(context, reminders) {
  if (reminders.length === 0) {
    return;
  }
  const byPerson = Object.values(groupBy(reminders, ({member}) => member.uid));
  await removeReminderEntries(context, or(...byPerson.map(isAboutTheSame)));
  await notify(context, byPerson.flatMap(onePerItem).map(entryFor));
}
