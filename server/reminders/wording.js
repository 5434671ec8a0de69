// What reminders say. The context's `member` is the person who will read them.
import {formatMoney} from '@foredue/domain/format';
import {deadlineText, headlineOf} from '@foredue/domain/headlines';
import {isEscalation} from '@foredue/domain/reminders';
import {groupBy} from 'es-toolkit';
import {openInAppUrl} from '../core/http/urls.js';
import {translatorFor} from '../core/locales/index.js';

// Past this an email grows so large that mail servers begin to refuse it.
const MAX_LISTED = 500;

const compare = (one, other) => Number(one > other) - Number(one < other);

/** The latest step of each document, with the most urgent document first. */
export function onePerDocument(reminders) {
  const sorted = [...reminders].sort(
    (one, other) =>
      compare(one.document.expiryDate, other.document.expiryDate) ||
      compare(one.document.title, other.document.title) ||
      compare(other.step.fireDate, one.step.fireDate) ||
      compare(isEscalation(other.step), isEscalation(one.step)),
  );
  return Object.values(groupBy(sorted, ({document}) => document.id)).map(
    ([latest]) => latest,
  );
}

/** "1 document expired, 2 expenses overdue". */
export const summaryCounts = (t, counts) =>
  ['expired', 'expiring', 'overdue', 'changed']
    .filter(part => counts[part] > 0)
    .map(part => t(`summary.${part}`, {count: counts[part]}))
    .join(', ');

export function documentItem(context, document, lines = []) {
  const t = translatorFor(context.member.language);
  return {
    title: document.title,
    status: deadlineText(t, context.today, 'status', document),
    tone: document.expiryDate > context.today ? 'warning' : 'danger',
    url: openInAppUrl(context, `documents/${document.id}`),
    lines,
  };
}

function detailsOf({member}, team, {step, document, place}) {
  const t = translatorFor(member.language);
  const {renewalCost, currency, renewalStartedAt} = document;
  const responsible = team.find(({uid}) => uid === document.responsibleUid);
  const joined = (...parts) => parts.filter(Boolean).join(' · ');
  return [
    joined(place.company, place.branch),
    joined(document.number, document.issuer),
    renewalCost &&
      t('reminders.cost', {
        amount: formatMoney(renewalCost, currency, member.language),
      }),
    responsible
      ? t('reminders.responsible', {name: responsible.displayName})
      : t('reminders.nobodyResponsible'),
    renewalStartedAt
      ? t('reminders.started')
      : isEscalation(step) && t('reminders.notStarted'),
  ].filter(Boolean);
}

/**
 * A message is {letter, count, mostUrgent}: the whole of it for email, and for
 * WhatsApp, whose template has no room for a list, a count and one item.
 */
export function remindersMessage(context, team, allReminders) {
  const {language} = context.member;
  const t = translatorFor(language);
  const reminders = onePerDocument(allReminders);
  const count = reminders.length;
  const mostUrgent = headlineOf(t, context.today, reminders[0].document);
  const values = {workspace: context.workspace.name, count};
  const items = reminders
    .slice(0, MAX_LISTED)
    .map(each =>
      documentItem(context, each.document, detailsOf(context, team, each)),
    );
  const isAlone = count === 1;

  return {
    count,
    mostUrgent,
    letter: {
      language,
      subject: isAlone
        ? mostUrgent
        : t('reminders.subjectAndMore', {
            headline: mostUrgent,
            more: count - 1,
          }),
      heading: isAlone ? mostUrgent : t('reminders.heading', values),
      intro: t('reminders.intro', values),
      sections: [{items, more: moreText(t, count, items)}],
      action: {
        label: t('mail.openApp'),
        url: isAlone ? items[0].url : openInAppUrl(context),
      },
      footer: t('reminders.footer', values),
    },
  };
}

export const moreText = (t, count, items) =>
  count > items.length && t('reminders.more', {more: count - items.length});
