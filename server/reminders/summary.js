// The Monday summary. It is worked out when it is sent, so a late one is true.
import {
  addDays,
  latestMorningIn,
  mondayOf,
  morningOf,
  todayIn,
} from '@foredue/domain/dates';
import {isLead} from '@foredue/domain/permissions';
import {and, eq, sql} from 'drizzle-orm';
import {ofWorkspace} from '../core/access/membership.js';
import {openInAppUrl} from '../core/http/urls.js';
import {translatorFor} from '../core/locales/index.js';
import {MAX_LISTED} from '../core/mail/letter.js';
import {
  announcementText,
  selectAnnouncements,
} from '../documents/announcements.js';
import {
  documentsMatching,
  hasDeadlineWithin,
  nextDeadline,
} from '../documents/listing.js';
import {documents} from '../documents/tables.js';
import {expensesMatching} from '../expenses/listing.js';
import {expenses} from '../expenses/tables.js';
import {withNamedItems} from '../filing/names.js';
import {teamOf} from '../members/members.js';
import {members} from '../members/tables.js';
import {notify} from '../notifications/writes.js';
import {papers} from '../papers/tables.js';
import {channelsFor, insertDeliveries, newDelivery} from './deliveries.js';
import {deliveries, isScheduled, isSummary} from './tables.js';
import {unsubscribeUrlOf} from './unsubscribing.js';
import {letterItemOf, summaryCounts} from './wording.js';

async function itemsPart(context, table, where, day) {
  const rows = await context.db
    .select({item: table, count: sql`count(*) over ()`.mapWith(Number)})
    .from(table)
    .where(where)
    .orderBy(day, table.id)
    .limit(MAX_LISTED);
  const named = await withNamedItems(context, rows);
  return {
    count: rows[0]?.count,
    items: named.map(({item}) => letterItemOf(context, item)),
  };
}

async function changedPart(context, t) {
  const {timeZone} = context.workspace;
  const monday = mondayOf(latestMorningIn(timeZone, context.now));
  const rows = await selectAnnouncements(
    context,
    morningOf(addDays(monday, -7), timeZone),
    morningOf(monday, timeZone),
  );
  return {
    count: rows.length,
    items: rows.slice(0, MAX_LISTED).map(row => ({
      title: announcementText(t, row),
      status: t('summary.changedOn', {
        day: todayIn(timeZone, row.entry.createdAt),
      }),
      tone: 'warning',
      url: openInAppUrl(context),
      lines: [],
    })),
  };
}

async function papersPart(context, t) {
  const count = isLead(context.member)
    ? await context.db.$count(papers, ofWorkspace(context, papers))
    : 0;
  const item = {
    title: t('summary.tray'),
    status: t('summary.papers', {count}),
    tone: 'warning',
    url: openInAppUrl(context),
    lines: [t('summary.trayText')],
  };
  return {count, items: count > 0 ? [item] : []};
}

/** The summary of what the context's member may see, or null if it is empty. */
export async function summaryMessage(context) {
  const {member, today, workspace} = context;
  const t = translatorFor(member.language);
  const isSoon = and(
    documentsMatching(context, {}),
    hasDeadlineWithin(today, addDays(today, 30)),
  );
  const parts = Object.entries({
    expired: await itemsPart(
      context,
      documents,
      documentsMatching(context, {status: 'expired'}),
      documents.sortDate,
    ),
    expiring: await itemsPart(context, documents, isSoon, nextDeadline(today)),
    overdue: await itemsPart(
      context,
      expenses,
      expensesMatching(context, {status: 'overdue'}),
      expenses.dueDate,
    ),
    papers: await papersPart(context, t),
    changed: await changedPart(context, t),
  }).filter(([, part]) => part.items.length > 0);
  if (parts.length === 0) {
    return null;
  }

  const sections = parts.map(([name, {count, items}]) => ({
    title: t(`summary.${name}`, {count}),
    items,
    count,
  }));
  const [{title, status}] = sections[0].items;
  const counts = Object.fromEntries(
    parts.map(([name, {count}]) => [name, count]),
  );
  const values = {workspace: workspace.name, counts: summaryCounts(t, counts)};
  return {
    count: parts.reduce((all, [, part]) => all + part.count, 0),
    mostUrgent: `${title} (${status})`,
    counts,
    letter: {
      language: member.language,
      subject: t('summary.subject', values),
      heading: t('summary.heading'),
      intro: t('summary.intro', values),
      sections,
      action: {label: t('mail.openApp'), url: openInAppUrl(context)},
      footer: t('reminders.footer', values),
      unsubscribeUrl: unsubscribeUrlOf(context, member),
    },
  };
}

export async function deliverSummary(context, member, channels) {
  const message = await summaryMessage({...context, member});
  if (!message) {
    return;
  }
  const rows = channels.map(channel => newDelivery(context, {member, channel}));
  await insertDeliveries(context, rows);
  if (channels.includes('inApp')) {
    const entry = {uid: member.uid, kind: 'summary', details: message.counts};
    await notify(context, [entry]);
  }
}

/** This week's summary takes the place of one that is still waiting to go. */
export async function dispatchSummaries(context) {
  await context.db
    .update(deliveries)
    .set({state: 'cancelled'})
    .where(
      ofWorkspace(context, deliveries, isScheduled(deliveries), isSummary),
    );
  for (const member of await teamOf(context, eq(members.status, 'active'))) {
    await deliverSummary(
      context,
      member,
      channelsFor(context, {
        ...member,
        channels: {
          ...member.channels,
          email: member.channels.email && member.summaryEmails,
        },
      }),
    );
  }
}
