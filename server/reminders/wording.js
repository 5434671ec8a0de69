// What reminders say. The context's `member` is the person who will read them.
import {addDays} from '@foredue/domain/dates';
import {openNoticeOf, takesDecision} from '@foredue/domain/deadlines';
import {distinctNameOf} from '@foredue/domain/filing';
import {formatMoney} from '@foredue/domain/format';
import {
  deadlineText,
  headlineOf,
  otherwiseText,
} from '@foredue/domain/headlines';
import {isEscalation} from '@foredue/domain/reminders';
import {compact, identity, uniqBy} from 'es-toolkit';
import {openInAppUrl} from '../core/http/urls.js';
import {translatorFor} from '../core/locales/index.js';
import {MAX_LISTED} from '../core/mail/letter.js';
import {pathOf} from './items.js';
import {reminderUrl} from './links.js';

const compare = (one, other) => Number(one > other) - Number(one < other);

const deadlineOf = ({step, item}) =>
  item.dueDate ??
  openNoticeOf(item, addDays(step.fireDate, -1)) ??
  item.expiryDate;

const tellsOfRenewal = ({step}) => step.kind === 'renewed';

/** The latest step of each item, the most urgent first. Word of a renewal stands apart. */
export function onePerItem(reminders) {
  const sorted = reminders
    .map(reminder => ({...reminder, deadline: deadlineOf(reminder)}))
    .sort(
      (one, other) =>
        compare(one.deadline, other.deadline) ||
        compare(one.item.title, other.item.title) ||
        compare(other.step.fireDate, one.step.fireDate) ||
        compare(isEscalation(other.step), isEscalation(one.step)),
    );
  return uniqBy(
    sorted,
    reminder => `${reminder.item.id} ${tellsOfRenewal(reminder)}`,
  );
}

/** "1 document expired, 2 expenses overdue". */
export const summaryCounts = (t, counts) =>
  ['expired', 'expiring', 'overdue', 'papers', 'changed']
    .filter(part => counts[part] > 0)
    .map(part => t(`summary.${part}`, {count: counts[part]}))
    .join(', ');

export function letterItemOf(context, item) {
  const {member, today} = context;
  const t = translatorFor(member.language);
  return {
    title: distinctNameOf(item, [], identity),
    status: deadlineText(t, today, 'status', item),
    tone:
      (item.dueDate ?? openNoticeOf(item, today) ?? item.expiryDate) > today
        ? 'warning'
        : 'danger',
    url: openInAppUrl(context, pathOf(item)),
    lines: compact([
      otherwiseText(t, today, item),
      item.place,
      item.amount && formatMoney(item.amount, item.currency, member.language),
    ]),
  };
}

function detailsOf({member}, team, {step, item}) {
  const t = translatorFor(member.language);
  const {renewalCost, currency, renewalStartedAt} = item;
  const responsible = team.find(({uid}) => uid === item.responsibleUid);
  return compact([
    compact([item.number, item.issuer]).join(' · '),
    renewalCost &&
      t('reminders.cost', {
        amount: formatMoney(renewalCost, currency, member.language),
      }),
    responsible
      ? t('reminders.responsible', {name: responsible.displayName})
      : team.length > 1 && t('reminders.nobodyResponsible'),
    renewalStartedAt
      ? t('reminders.started')
      : isEscalation(step) && t('reminders.notStarted'),
  ]);
}

function reminderItem(context, team, reminder) {
  const t = translatorFor(context.member.language);
  const {lines, ...plain} = letterItemOf(context, reminder.item);
  return {
    ...plain,
    url: reminderUrl(context, reminder),
    lines: [...lines, ...detailsOf(context, team, reminder)],
    ...(tellsOfRenewal(reminder) && {
      status: t('reminders.renewedUntil', reminder.item),
      lines: [reminder.item.place, ...detailsOf(context, team, reminder)],
    }),
  };
}

/**
 * A message is {letter, count, mostUrgent}: the whole of it for email, and for
 * WhatsApp, whose template has no room for a list, a count and one item.
 */
export function remindersMessage(context, team, allReminders) {
  const {language} = context.member;
  const t = translatorFor(language);
  const reminders = onePerItem(allReminders);
  const count = reminders.length;
  const [{item: first}] = reminders;
  const headline = tellsOfRenewal(reminders[0])
    ? t('reminders.renewed', first)
    : headlineOf(t, context.today, first);
  const otherwise =
    !tellsOfRenewal(reminders[0]) && otherwiseText(t, context.today, first);
  const isRenewal = ({item}) => !item.dueDate && !takesDecision(item);
  const values = {
    workspace: context.workspace.name,
    count,
    context: reminders.every(isRenewal) ? undefined : 'mixed',
  };
  const items = reminders
    .slice(0, MAX_LISTED)
    .map(each => reminderItem(context, team, each));
  const isAlone = count === 1;

  return {
    count,
    mostUrgent: otherwise ? `${headline}. ${otherwise.slice(0, -1)}` : headline,
    letter: {
      language,
      subject: isAlone
        ? headline
        : t('reminders.subjectAndMore', {...values, headline, more: count - 1}),
      heading: isAlone ? headline : t('reminders.heading', values),
      intro: t('reminders.intro', values),
      sections: [{items, count}],
      action: {
        label: t('mail.openApp'),
        url: isAlone ? items[0].url : openInAppUrl(context),
      },
      footer: t('reminders.footer', values),
    },
  };
}
