import {randomUUID} from 'node:crypto';
import {todayIn} from '@foredue/domain/dates';
import {renewedVersion} from '@foredue/domain/renewal';
import {withLaterExpiryThan} from '@foredue/domain/schemas/documents';
import {and, eq, ne} from 'drizzle-orm';
import {z} from 'zod';
import {renewalCategory} from '../categories/categories.js';
import {requirePermission} from '../core/access/membership.js';
import {QUIETLY} from '../core/database/changeLog.js';
import {isAnyOf} from '../core/database/queries.js';
import {findRecordOrThrow} from '../core/database/records.js';
import {Refusal, parse} from '../core/http/refusals.js';
import {expenses} from '../expenses/tables.js';
import {expenseWrites, relinkExpenses} from '../expenses/writes.js';
import {attachFiles} from '../files/files.js';
import {requireMayChange} from '../filing/checks.js';
import {ifResponsible} from '../members/members.js';
import {scheduleReminders} from '../reminders/writes.js';
import {requireLatestVersion} from './reads.js';
import {documents} from './tables.js';
import {insertVersion, updateVersion} from './versions.js';
import {documentWrites} from './writes.js';

async function addRenewalExpense(context, version) {
  await expenseWrites.insert(context, {
    id: version.renewalExpenseId,
    title: version.title,
    amount: version.renewedFor,
    currency: version.currency,
    companyId: version.companyId,
    branchId: version.branchId,
    categoryId: (await renewalCategory(context)).id,
    responsibleUid: await ifResponsible(context, version.responsibleUid),
    documentId: version.id,
    dueDate: context.today,
  });
}

export async function renewDocument(context, document, renewal) {
  await requireMayChange(context, 'document', document, {});
  requireLatestVersion(document);
  if (document.notRenewing) {
    requirePermission(context, 'manageItems');
  }
  parse(withLaterExpiryThan(document, z.looseObject({})), renewal);
  await attachFiles(context, renewal.fileKeys, 'fileKeys');

  const renewed = renewedVersion(document, {id: randomUUID(), ...renewal});
  const version = await insertVersion(
    context,
    {
      ...renewed,
      createdBy: context.uid,
      feedSequence: document.feedSequence + 1,
      renewalExpenseId: renewed.renewedFor && randomUUID(),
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
  if (version.renewalExpenseId) {
    await addRenewalExpense(context, version);
  }
  return version;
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
  const current = await updateVersion(
    context,
    previous,
    changes,
    'renewalUndone',
  );
  // A reminder whose day came while it seemed renewed goes late.
  const renewedOn = todayIn(context.workspace.timeZone, previous.updatedAt);
  await scheduleReminders({...context, today: renewedOn}, current);
  return current;
}

export async function undoRenewal(context, version) {
  await requireMayChange(context, 'document', version, {});
  if (version.createdBy !== context.uid) {
    requirePermission(context, 'manageItems');
  }
  requireLatestVersion(version);
  if (!version.previousVersionId) {
    throw new Refusal(409, 'not_renewed');
  }
  return revertRenewal(context, version);
}
