import pMap from 'p-map';
import {forgetExpiredCodes} from '../auth/codes.js';
import {forgetExpiredSessions} from '../auth/sessions.js';
import {forgetSpentLimits} from '../core/access/rateLimits.js';
import {forgetOldWrites} from '../core/http/idempotency.js';
import {beat} from '../core/jobs/heartbeats.js';
import {settleEndedTerms} from '../documents/endedTerms.js';
import {payDirectDebits} from '../expenses/directDebits.js';
import {removeUnusedFiles} from '../files/cleanup.js';
import {queueTextReading} from '../files/files.js';
import {queueLostThumbnails} from '../files/thumbnails.js';
import {emptyOldBinItems} from '../history/bin.js';
import {forgetOldImports} from '../imports/previews.js';
import {resumeImports} from '../imports/saving.js';
import {forgetExpiredLinks} from '../links/links.js';
import {queueMailReading} from '../papers/mail.js';
import {reviewEndedPurchases} from '../plans/entitlements.js';
import {dispatchDueReminders} from '../reminders/dispatch.js';
import {planEarlierPayments} from '../reminders/earlierPayments.js';
import {readdressFailedReminders} from '../reminders/readdressing.js';
import {
  sendWaitingDeliveries,
  sendWaitingReminders,
} from '../reminders/sending.js';
import {resumeLostScans} from '../scans/reading.js';
import {applyWhatsAppFailures} from '../whatsapp/failures.js';
import {isClockSteady, undoWorkDoneEarly} from './clockFaults.js';
import {runDailyJobs} from './dailyJob.js';

const CLEAN_UPS = [
  emptyOldBinItems,
  removeUnusedFiles,
  forgetExpiredCodes,
  forgetExpiredSessions,
  forgetExpiredLinks,
  forgetSpentLimits,
  forgetOldWrites,
  forgetOldImports,
  reviewEndedPurchases,
];

/** These cannot be undone, so they wait until the clock can be believed. */
async function cleanUp(context) {
  if (await isClockSteady(context)) {
    await pMap(CLEAN_UPS, step => step(context), {
      concurrency: 1,
      stopOnError: false,
    });
  }
}

const STEPS = [
  undoWorkDoneEarly,
  settleEndedTerms,
  payDirectDebits,
  planEarlierPayments,
  dispatchDueReminders,
  readdressFailedReminders,
  sendWaitingReminders,
  // The reminders do not wait for the daily job, whose summaries go after it.
  runDailyJobs,
  sendWaitingDeliveries,
  applyWhatsAppFailures,
  resumeLostScans,
  resumeImports,
  queueMailReading,
  queueLostThumbnails,
  queueTextReading,
  cleanUp,
];

/**
 * Does whatever is due and not yet done. It is safe at any time and from any
 * number of processes. A step that fails does not keep the others from running,
 * but the sweep then does not count as finished, which /health reports.
 */
export async function sweep(services) {
  const errors = [];
  for (const step of STEPS) {
    try {
      await step({...services, now: services.clock.now()});
    } catch (error) {
      services.log.error({err: error, step: step.name}, 'a sweep step failed');
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, 'The sweep did not finish');
  }

  await beat(services, 'sweep');
}
