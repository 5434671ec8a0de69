import {FIRST_DAY, addMonths} from '@foredue/domain/dates';
import {deadlinesOf, outcomeOf} from '@foredue/domain/deadlines';
import {formatMoney} from '@foredue/domain/format';
import {sentencesOf} from '@foredue/domain/headlines';
import {and, eq, gte, or} from 'drizzle-orm';
import {compact} from 'es-toolkit';
import {asMember, visible} from '../core/access/membership.js';
import {inBatches} from '../core/database/batches.js';
import {firstOrThrow} from '../core/http/refusals.js';
import {openInAppUrl} from '../core/http/urls.js';
import {translatorFor} from '../core/locales/index.js';
import {hashOf, newSecret} from '../core/secrets.js';
import {documentsMatching} from '../documents/listing.js';
import {documents} from '../documents/tables.js';
import {expenses} from '../expenses/tables.js';
import {withNamedItems} from '../filing/names.js';
import {feedIdOf} from '../members/members.js';
import {members} from '../members/tables.js';
import {memberWrites} from '../members/writes.js';
import {writeCalendar} from './iCalendar.js';

/** Gives the member a new private address, which ends the last one. */
export async function resetFeed(context) {
  const token = newSecret();
  const member = await memberWrites.update(context, context.member, {
    feedTokenHash: hashOf(token),
  });
  return {
    id: feedIdOf(member),
    url: `${context.settings.PUBLIC_URL}/feeds/${token}.ics`,
  };
}

function eventsOfDocument(context, t, document) {
  const {notice, expiry} = deadlinesOf(document);
  const event = {
    sequence: document.feedSequence,
    url: openInAppUrl(context, `documents/${document.id}`),
  };
  // The lasting id makes a renewal move the events, not add others.
  return compact([
    notice && {
      ...event,
      id: `notice-${document.lastingId}`,
      day: notice,
      summary: sentencesOf(t, FIRST_DAY, document),
    },
    {
      ...event,
      id: `document-${document.lastingId}`,
      day: expiry,
      summary: t(`calendar.${outcomeOf(document)}`, {title: document.name}),
    },
  ]);
}

const eventOfExpense = (
  context,
  t,
  {id, name, amount, currency, ...expense},
) => ({
  id: `expense-${id}`,
  day: expense.dueDate,
  sequence: expense.feedSequence,
  summary: t(`calendar.${expense.status}`, {
    title: name,
    amount: formatMoney(amount, currency, context.member.language),
  }),
  url: openInAppUrl(context, `expenses/${id}`),
});

/** Every current expiry, every unpaid expense, and the others due from three months ago on. */
async function* eventsInBatches(context) {
  const t = translatorFor(context.member.language);
  const lists = [
    [
      eventsOfDocument,
      {
        table: documents,
        where: documentsMatching(context, {expiresFrom: FIRST_DAY}),
        order: [documents.sortDate],
      },
    ],
    [
      eventOfExpense,
      {
        table: expenses,
        where: visible(
          context,
          expenses,
          or(
            gte(expenses.dueDate, addMonths(context.today, -3)),
            eq(expenses.status, 'unpaid'),
          ),
        ),
        order: [expenses.dueDate, expenses.id],
      },
    ],
  ];
  for (const [eventsOf, list] of lists) {
    for await (const rows of inBatches(context, list)) {
      const named = await withNamedItems(
        context,
        rows.map(item => ({item})),
      );
      yield named.flatMap(({item}) => eventsOf(context, t, item));
    }
  }
}

/** Gives the feed piece by piece. */
export async function openFeedOrThrow(visitor, token) {
  const {uid, workspaceId} = await firstOrThrow(
    visitor.db
      .select()
      .from(members)
      .where(
        and(
          eq(members.feedTokenHash, hashOf(token)),
          eq(members.status, 'active'),
        ),
      ),
  );
  const context = await asMember({...visitor, uid}, workspaceId);
  return writeCalendar(
    {name: `Foredue · ${context.workspace.name}`, now: context.now},
    eventsInBatches(context),
  );
}
