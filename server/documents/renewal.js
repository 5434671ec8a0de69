import {randomUUID} from 'node:crypto';
import {renewedVersion} from '@foredue/domain/renewal';
import {withLaterExpiryThan} from '@foredue/domain/schemas/documents';
import {eq} from 'drizzle-orm';
import {z} from 'zod';
import {renewalCategory} from '../categories/categories.js';
import {requirePermission} from '../core/access/membership.js';
import {insertRecord} from '../core/database/records.js';
import {parse} from '../core/http/refusals.js';
import {expenseSeries, expenses} from '../expenses/tables.js';
import {attachFiles} from '../files/files.js';
import {requireMayChange} from '../filing/checks.js';
import {ifResponsible} from '../members/members.js';
import {
  insertVersion,
  requireLatestVersion,
  updateVersion,
} from './documents.js';

async function addRenewalExpense(context, version) {
  await insertRecord(context, expenses, {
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

  const version = await insertVersion(context, {
    ...renewedVersion(document, {id: randomUUID(), ...renewal}),
    createdBy: context.uid,
    feedSequence: document.feedSequence + 1,
  });
  await updateVersion(context, document, {nextVersionId: version.id});

  // Expenses belong to the document, whatever its version.
  for (const table of [expenses, expenseSeries]) {
    await context.db
      .update(table)
      .set({documentId: version.id})
      .where(eq(table.documentId, document.id));
  }
  if (version.renewedFor) {
    await addRenewalExpense(context, version);
  }
  return version;
}
