import {addDays} from './dates.js';
import {deadlinesOf, outcomeOf} from './deadlines.js';
import {canAct, isLead} from './permissions.js';
import {isArchived, isOwed} from './status.js';

export const OFFERED_REMINDER_DAYS = [90, 60, 30, 7, 1];
export const DEFAULT_REMINDER_DAYS = [30, 7, 1];
export const MAX_REMINDER_DAYS = 365;

// Reminders for the Owner and Managers, by the days from the deadline.
const ESCALATIONS = {notStarted: -3, lastDay: -1, expired: 1};

export const STEP_KINDS = ['reminder', 'payment', ...Object.keys(ESCALATIONS)];

export const PAYMENT_REMINDER_DAYS = [3, 0];

export const isEscalation = ({kind}) => kind in ESCALATIONS;

export const CHANNELS = ['inApp', 'email', 'whatsapp'];

const stepsBefore = (deadline, kind, days) =>
  days.map(count => ({kind, fireDate: addDays(deadline, -count)}));

const remindersOf = (deadline, {reminderDays}) =>
  stepsBefore(deadline, 'reminder', [...reminderDays, 0]);

const stepsAround = (deadline, document) => [
  ...remindersOf(deadline, document),
  ...Object.entries(ESCALATIONS).map(([kind, days]) => ({
    kind,
    fireDate: addDays(deadline, days),
  })),
];

function documentSteps(document) {
  const {notice, expiry} = deadlinesOf(document);
  if (!expiry || isArchived(document)) {
    return [];
  }
  const ofExpiry =
    outcomeOf(document) === 'expires' ? stepsAround(expiry, document) : [];
  if (notice) {
    return [
      ...stepsAround(notice, document),
      ...ofExpiry.filter(({fireDate}) => fireDate > notice),
    ];
  }
  // With no notice period, its expiry is the last day to stop it from renewing.
  return document.autoRenewMonths && !document.noticeDecision
    ? remindersOf(expiry, document)
    : ofExpiry;
}

const paymentSteps = expense =>
  isOwed(expense) && !expense.paidAutomatically
    ? stepsBefore(expense.dueDate, 'payment', PAYMENT_REMINDER_DAYS).filter(
        ({fireDate}) => fireDate !== expense.enteredOn,
      )
    : [];

/** The reminders and escalations that a document or an expense has from today on. */
export const plannedSteps = (item, today) =>
  (item.dueDate ? paymentSteps : documentSteps)(item).filter(
    step => step.fireDate >= today,
  );

/** Who hears of a step, as the item and the team stand now. */
export function recipientsOf(kind, item, wholeTeam) {
  const team =
    kind === 'payment'
      ? wholeTeam.filter(member => member.paymentReminders)
      : wholeTeam;
  const leads = team.filter(isLead);
  const responsible = team.find(
    member => member.uid === item.responsibleUid && canAct(member),
  );
  if (!isEscalation({kind})) {
    return responsible ? [responsible] : leads;
  }
  if (kind === 'notStarted') {
    return responsible && !item.renewalStartedAt ? leads : [];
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
