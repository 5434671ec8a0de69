// What becomes of a document after its expiry day, with nobody doing anything.
import {addDays, todayIn} from '@foredue/domain/dates';
import {nextExpiryOf, outcomeOf} from '@foredue/domain/deadlines';
import {and, eq, inArray, isNotNull, isNull, lt, lte, sql} from 'drizzle-orm';
import {windowed} from 'es-toolkit';
import {ofWorkspace} from '../core/access/membership.js';
import {QUIETLY, selectDoneAfter} from '../core/database/changeLog.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {findRecordOrThrow} from '../core/database/records.js';
import {forEachWorkspace, workspacesWith} from '../core/jobs/eachWorkspace.js';
import {expenseSeries, isRunning} from '../expenses/tables.js';
import {tellOfRenewal} from '../reminders/writes.js';
import {addVersion, isUntouchedTerm, revertRenewal} from './renewal.js';
import {documents, isCurrent} from './tables.js';
import {isVersionOf, updateVersion} from './versions.js';

// Terms further back than this are stepped over, and get no version of their own.
const MAX_MISSED_TERMS = 120;

// Written out, so that the planner can match it to the index's condition.
const isSettledByTime = sql`${isCurrent} and (auto_renew_months is not null or notice_decision = 'given')`;

async function renewByItself(context, document) {
  const versions = await context.db
    .select()
    .from(documents)
    .where(and(isVersionOf(context, document), isNotNull(documents.expiryDate)))
    .orderBy(documents.version);
  const expiries = versions.map(({expiryDate}) => expiryDate);
  while (expiries.at(-1) < context.today) {
    expiries.push(nextExpiryOf(expiries, document.autoRenewMonths));
  }
  const missed = windowed(expiries.slice(versions.length - 1), 2);
  const savedOn = todayIn(context.workspace.timeZone, document.updatedAt);
  const runningSeries = await context.db.$count(
    expenseSeries,
    and(eq(expenseSeries.documentId, document.id), isRunning(context)),
  );
  let version = document;
  for (const [ended, expiryDate] of missed.slice(-MAX_MISSED_TERMS)) {
    const {id} = await addVersion(context, version, {
      expiryDate,
      dueDate: addDays(ended, 1),
      // A term that was over before the document was entered is not owed.
      noExpense: runningSeries > 0 || expiryDate < savedOn,
    });
    version = await findRecordOrThrow(context, documents, id);
  }
  await tellOfRenewal(context, version);
}

async function settleWorkspace(context) {
  const ended = await context.db
    .select()
    .from(documents)
    .where(
      ofWorkspace(
        context,
        documents,
        isSettledByTime,
        lt(documents.expiryDate, context.today),
      ),
    );
  for (const document of ended) {
    await (outcomeOf(document) === 'ends'
      ? updateVersion(context, document, {notRenewing: true}, 'ended')
      : renewByItself(context, document));
  }
}

/** Renews those that renew by themselves, and archives those on which notice was given. */
export async function settleEndedTerms(context) {
  const mayHaveEnded = and(
    isSettledByTime,
    lte(documents.expiryDate, todayIn('UTC', context.now)),
  );
  await forEachWorkspace(
    context,
    await workspacesWith(context, documents, mayHaveEnded),
    each => withWorkspaceLock(each, settleWorkspace),
  );
}

/** Takes back what a fast clock renewed or archived, but for what a person has changed since. */
export async function rewindEndedTerms(context, future) {
  const doneEarly = (action, condition) =>
    context.db
      .select()
      .from(documents)
      .where(
        and(
          inArray(
            documents.id,
            selectDoneAfter(context, future, {kind: 'document', action}),
          ),
          isNull(documents.nextVersionId),
          condition,
        ),
      );
  const renewedEarly = () => doneEarly('renewed', isUntouchedTerm(context));

  for (const document of await doneEarly('ended')) {
    await updateVersion(context, document, {notRenewing: false}, QUIETLY);
  }
  // Each round takes off the newest version of each document.
  for (
    let latest = await renewedEarly();
    latest.length > 0;
    latest = await renewedEarly()
  ) {
    for (const version of latest) {
      await revertRenewal(context, version);
    }
  }
}
