// What a person has been told, as they would find it.
import {STEP_KINDS} from '@foredue/domain/reminders';
import {ANNOUNCEMENT_KINDS} from '../../server/documents/announcements.js';

const isSummary = ({subject}) =>
  /^(Weekly summary|Resumen semanal)/.test(subject);

/** The ids of the documents that an email links to, in its order. */
export const documentIdsIn = ({text}) => [
  ...new Set(text.match(/(?<=\/open\/documents\/)[\w-]+/g)),
];

export const isReminder = message =>
  !isSummary(message) && /\/open\/(documents|expenses)\//.test(message.text);

export const reminderEmailsTo = ({mailbox}, {email}) =>
  mailbox.to(email).filter(isReminder);

export const summaryEmailsTo = ({mailbox}, {email}) =>
  mailbox.to(email).filter(isSummary);

export const reminderSubjectsTo = (server, person) =>
  reminderEmailsTo(server, person).map(({subject}) => subject);

async function inboxTexts(person, isWanted) {
  const {items} = await person.get('/notifications');
  return items.filter(isWanted).map(({text}) => text);
}

export const remindersInInbox = person =>
  inboxTexts(person, ({kind}) => [...STEP_KINDS, 'test'].includes(kind));

export const announcementsInInbox = person =>
  inboxTexts(person, ({kind}) => ANNOUNCEMENT_KINDS.includes(kind));

export const summariesInInbox = person =>
  inboxTexts(person, ({kind}) => kind === 'summary');

/** A document's reminders by one channel, each as "day state reason". */
export async function historyOf(person, document, channel = 'email') {
  const {items} = await person.get(`/documents/${document.id}/reminders`);
  return items
    .filter(reminder => reminder.channel === channel)
    .map(({fireDate, state, failureReason}) =>
      [fireDate, state, failureReason].filter(Boolean).join(' '),
    );
}

export const changeSettings = (person, settings) =>
  person.patch(`/members/${person.uid}`, settings);

export const WITH_WHATSAPP = {
  whatsapp: '+34612345678',
  whatsappOptIn: true,
  channels: {whatsapp: true},
};
