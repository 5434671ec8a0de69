import {randomUUID} from 'node:crypto';
import {changesTo, overwrittenBy} from '@foredue/domain/changes';
import {todayIn} from '@foredue/domain/dates';
import {outcomeOf} from '@foredue/domain/deadlines';
import {renewalExpenseOf, renewedVersion} from '@foredue/domain/renewal';
import {withLaterExpiryThan} from '@foredue/domain/schemas/documents';
import {
  and,
  desc,
  eq,
  exists,
  gt,
  isNotNull,
  isNull,
  ne,
  not,
  sql,
} from 'drizzle-orm';
import {z} from 'zod';
import {renewalCategory} from '../categories/writes.js';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {QUIETLY} from '../core/database/changeLog.js';
import {isAnyOf} from '../core/database/queries.js';
import {findRecordOrThrow} from '../core/database/records.js';
import {Refusal, parse} from '../core/http/refusals.js';
import {expenses} from '../expenses/tables.js';
import {
  expenseWrites,
  insertExpense,
  relinkExpenses,
} from '../expenses/writes.js';
import {attachFiles} from '../files/files.js';
import {requireMayChange} from '../filing/checks.js';
import {changeLog} from '../history/tables.js';
import {ifResponsible} from '../members/members.js';
import {scheduleReminders} from '../reminders/writes.js';
import {announceChanges} from './announcements.js';
import {requireLatestVersion} from './reads.js';
import {documents} from './tables.js';
import {insertVersion, isVersionOf, updateVersion} from './versions.js';
import {documentWrites} from './writes.js';

/** Makes the next version, with its expense. It checks nobody's rights. */
export async function addVersion(context, document, renewal) {
  const renewed = renewedVersion(document, {id: randomUUID(), ...renewal});
  const expense = renewalExpenseOf(renewed, renewal, context.today);
  const version = await insertVersion(
    context,
    {
      ...renewed,
      createdBy: context.uid ?? document.createdBy,
      feedSequence: document.feedSequence + 1,
      renewalExpenseId: expense?.id ?? null,
    },
    {action: 'renewed', follows: document},
  );
  await updateVersion(context, document, {nextVersionId: version.id});
  // Expenses belong to the document, whatever its version.
  await relinkExpenses(
    context,
    table => eq(table.documentId, document.id),
    version.id,
  );
  if (expense) {
    await insertExpense(context, {
      ...expense,
      categoryId: (await renewalCategory(context)).id,
      responsibleUid: await ifResponsible(context, version.responsibleUid),
    });
  }
  return version;
}

export async function renewDocument(context, document, {previous, ...renewal}) {
  await requireMayChange(context, 'document', document, {});
  requireLatestVersion(document);
  if (document.notRenewing || outcomeOf(document) === 'ends') {
    requirePermission(context, 'manageItems');
  }
  parse(withLaterExpiryThan(document, z.looseObject({})), renewal);
  await attachFiles(context, renewal.fileKeys, 'fileKeys');
  const version = await addVersion(context, document, renewal);
  const overwritten =
    previous && overwrittenBy(changesTo(document, version), previous, document);
  return {...version, overwritten};
}

/** Removes the latest version, and its expense unless that is paid. Gives the one before. */
export async function revertRenewal(context, version) {
  const previous = await findRecordOrThrow(
    context,
    documents,
    version.previousVersionId,
  );
  await expenseWrites.remove(
    context,
    and(
      isAnyOf(expenses.id, [version.renewalExpenseId]),
      ne(expenses.status, 'paid'),
    ),
  );
  await relinkExpenses(
    context,
    table => eq(table.documentId, version.id),
    previous.id,
  );
  await documentWrites.remove(context, eq(documents.id, version.id), {
    action: QUIETLY,
  });
  const changes = {nextVersionId: null, feedSequence: version.feedSequence + 1};
  const current = await updateVersion(context, previous, changes);

  // A reminder whose day came while it seemed renewed goes late.
  const renewedOn = todayIn(context.workspace.timeZone, previous.updatedAt);
  await scheduleReminders({...context, today: renewedOn}, [current]);
  return current;
}

const hasEntry = ({db}, ...conditions) =>
  exists(
    db
      .select({one: sql`1`})
      .from(changeLog)
      .where(
        and(
          eq(changeLog.lastingId, documents.lastingId),
          eq(changeLog.recordId, documents.id),
          ...conditions,
        ),
      ),
  );

const isAutomatic = context =>
  hasEntry(context, eq(changeLog.action, 'renewed'), isNull(changeLog.uid));

/** The versions that Foredue made by itself, and that no person has changed. */
export const isUntouchedTerm = context =>
  and(
    isAutomatic(context),
    not(
      hasEntry(context, isNotNull(changeLog.action), isNotNull(changeLog.uid)),
    ),
  );

/** Notice that waited on a phone can arrive after the renewals that it should have prevented. */
export async function withoutAutomaticTerms(context, document) {
  const isLater = and(
    isVersionOf(context, document),
    gt(documents.version, document.version),
  );
  const untouched = await context.db
    .select()
    .from(documents)
    .where(and(isLater, isUntouchedTerm(context)))
    .orderBy(desc(documents.version));
  if (untouched.length === (await context.db.$count(documents, isLater))) {
    for (const version of untouched) {
      await documentWrites.note(
        context,
        version,
        await revertRenewal(context, version),
        'renewalUndone',
      );
    }
  }
  return findRecordOrThrow(context, documents, document.id);
}

export async function undoRenewal(context, version) {
  await requireMayChange(context, 'document', version, {});
  const othersChanges = await context.db.$count(
    changeLog,
    ofWorkspace(
      context,
      changeLog,
      isAnyOf(changeLog.lastingId, [
        version.lastingId,
        version.renewalExpenseId,
      ]),
      isAnyOf(changeLog.recordId, [version.id, version.renewalExpenseId]),
      isNotNull(changeLog.action),
      ne(changeLog.uid, context.uid),
    ),
  );
  const wasAutomatic = await context.db.$count(
    documents,
    and(eq(documents.id, version.id), isAutomatic(context)),
  );
  if (wasAutomatic || version.createdBy !== context.uid || othersChanges > 0) {
    requirePermission(context, 'manageItems');
  }
  requireLatestVersion(version);
  if (!version.previousVersionId) {
    throw new Refusal(409, 'not_renewed');
  }
  const {id} = await revertRenewal(context, version);
  // Without notice, the next sweep would only renew it again.
  const current = await updateVersion(
    context,
    await findRecordOrThrow(context, documents, id),
    wasAutomatic ? {noticeDecision: 'given'} : {},
    QUIETLY,
  );
  await documentWrites.note(context, version, current, 'renewalUndone');
  await announceChanges(context, [{before: version, after: current}]);
  return current;
}
