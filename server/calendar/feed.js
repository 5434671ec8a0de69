import {FIRST_DAY, addDays} from '@foredue/domain/dates';
import {deadlinesOf, outcomeOf} from '@foredue/domain/deadlines';
import {formatMoney} from '@foredue/domain/format';
import {sentencesOf} from '@foredue/domain/headlines';
import {asDocumentFilters} from '@foredue/domain/lists';
import {and, asc, desc, eq} from 'drizzle-orm';
import {compact} from 'es-toolkit';
import {asMember} from '../core/access/membership.js';
import {firstOrThrow} from '../core/http/refusals.js';
import {openInAppUrl} from '../core/http/urls.js';
import {translatorFor} from '../core/locales/index.js';
import {hashOf, newSecret} from '../core/secrets.js';
import {documentsMatching} from '../documents/listing.js';
import {documents} from '../documents/tables.js';
import {expensesMatching} from '../expenses/listing.js';
import {expenses} from '../expenses/tables.js';
import {members} from '../members/tables.js';
import {memberWrites} from '../members/writes.js';
import {writeCalendar} from './iCalendar.js';

// Calendar apps drop a feed that is too large, so it holds what is nearest.
const MAX_COMING = 1000;
const MAX_PAST = 200;

/** Gives the member a new private address, which ends the last one. */
export async function resetFeed(context) {
  const token = newSecret();
  await memberWrites.update(context, context.member, {
    feedTokenHash: hashOf(token),
  });
  return {url: `${context.settings.PUBLIC_URL}/feeds/${token}.ics`};
}

async function nearest({db, today}, table, dayColumn, isInRange) {
  const rows = (range, order, limit) =>
    db
      .select()
      .from(table)
      .where(isInRange(range))
      .orderBy(order(dayColumn), order(table.id))
      .limit(limit);
  return [
    ...(await rows({to: addDays(today, -1)}, desc, MAX_PAST)),
    ...(await rows({from: today}, asc, MAX_COMING)),
  ];
}

async function expiryEvents(context, t) {
  const rows = await nearest(context, documents, documents.sortDate, range =>
    documentsMatching(context, asDocumentFilters(range)),
  );
  return rows.flatMap(document => {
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
        summary: t(`calendar.${outcomeOf(document)}`, {title: document.title}),
      },
    ]);
  });
}

async function expenseEvents(context, t) {
  const rows = await nearest(context, expenses, expenses.dueDate, range =>
    expensesMatching(context, range),
  );
  return rows.map(({id, title, amount, currency, ...expense}) => ({
    id: `expense-${id}`,
    day: expense.dueDate,
    sequence: expense.feedSequence,
    summary: t(`calendar.${expense.status}`, {
      title,
      amount: formatMoney(amount, currency, context.member.language),
    }),
    url: openInAppUrl(context, `expenses/${id}`),
  }));
}

export async function renderFeed(visitor, token) {
  const {uid, workspaceId, language} = await firstOrThrow(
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
  const t = translatorFor(language);
  const events = [
    ...(await expiryEvents(context, t)),
    ...(await expenseEvents(context, t)),
  ];
  return writeCalendar(
    {name: `Foredue · ${context.workspace.name}`, now: context.now},
    events,
  );
}
