import {addDays} from './dates.js';
import {canAct, isLead} from './permissions.js';
import {isArchived} from './status.js';

export const OFFERED_REMINDER_DAYS = [90, 60, 30, 7, 1];
export const DEFAULT_REMINDER_DAYS = [30, 7, 1];
export const MAX_REMINDER_DAYS = 365;

// Reminders for the Owner and Managers, by the days from the expiry date.
const ESCALATIONS = {notStarted: -3, lastDay: -1, expired: 1};

export const STEP_KINDS = ['reminder', ...Object.keys(ESCALATIONS)];

export const isEscalation = ({kind}) => kind in ESCALATIONS;

export const CHANNELS = ['inApp', 'email', 'whatsapp'];

/** The reminders and escalations that a document has from today on. */
export function plannedSteps(document, today) {
  if (!document.expiryDate || isArchived(document)) {
    return [];
  }
  const reminders = [...document.reminderDays, 0].map(days => [
    'reminder',
    -days,
  ]);
  return [...reminders, ...Object.entries(ESCALATIONS)]
    .map(([kind, days]) => ({
      kind,
      fireDate: addDays(document.expiryDate, days),
    }))
    .filter(step => step.fireDate >= today);
}

/** Who hears of a step, as the document and the team stand now. */
export function recipientsOf(kind, document, team) {
  const leads = team.filter(isLead);
  const responsible = team.find(
    member => member.uid === document.responsibleUid && canAct(member),
  );
  if (kind === 'reminder') {
    return responsible ? [responsible] : leads;
  }
  if (kind === 'notStarted') {
    return responsible && !document.renewalStartedAt ? leads : [];
  }
  return leads;
}

export function outsideChannelsOf(member, {hasWhatsApp}) {
  const {channels, whatsapp, whatsappOptIn} = member;
  return [
    channels.email && 'email',
    hasWhatsApp && channels.whatsapp && whatsappOptIn && whatsapp && 'whatsapp',
  ].filter(Boolean);
}

/** A person who has turned every channel off still gets the inbox entry. */
export function channelsOf(member, server) {
  const outside = outsideChannelsOf(member, server);
  const inApp = member.channels.inApp || outside.length === 0;
  return inApp ? ['inApp', ...outside] : outside;
}
