import {finished} from 'node:stream';
import {REPORTS, exportFileName} from '@foredue/domain/reports';
import {comparisonFilters, reportFormat} from '@foredue/domain/schemas/reports';
import {Router} from 'express';
import {answer} from '../core/http/handlers.js';
import {parse} from '../core/http/refusals.js';
import {createTurns} from '../core/jobs/turns.js';
import {stream} from '../files/sending.js';
import {compareExpenses} from './comparison.js';
import {writeCsv} from './csv.js';
import {defineReport} from './definitions.js';
import {makePdf} from './pdf.js';
import {pageOfRows} from './rows.js';
import {summarise} from './summary.js';
import {wordingFor} from './wording.js';

/** A page of rows. The first also has the figures for the whole report. */
async function pageOfReport(context, report, query) {
  const [page, summary] = await Promise.all([
    pageOfRows(context, report, query),
    query.cursor ? {} : summarise(context, report),
  ]);
  return {...summary, ...page};
}

async function sendCsv(response, content, fileName) {
  const {context} = response.locals;
  await stream(writeCsv(context, content), response.attachment(fileName));
}

// One at a time for each workspace, which leaves a place at the printer for the others.
const inTurn = createTurns();

async function sendPdf(response, content, fileName) {
  const {context} = response.locals;
  const download = new AbortController();
  finished(response, () => download.abort());
  try {
    const pdf = await inTurn(context.workspace.id, () =>
      makePdf(context, content, download.signal),
    );
    response.attachment(fileName).send(pdf);
  } catch (error) {
    // A phone that stops waiting is no fault.
    if (error.name !== 'AbortError') {
      throw error;
    }
  }
}

const SENDERS = {csv: sendCsv, pdf: sendPdf};

async function sendExport(response, report, format) {
  const {context} = response.locals;
  const wording = await wordingFor(context, report);
  const fileName = exportFileName(wording.title, context.today, format);
  await SENDERS[format](response, {report, wording}, fileName);
}

const sendReport =
  type =>
  async ({query}, response) => {
    const {context} = response.locals;
    const report = defineReport(context, type, query);
    const {format} = parse(reportFormat, query);
    if (format === 'json') {
      response.json(
        await context.turns.toRead(context.workspace.id, () =>
          pageOfReport(context, report, query),
        ),
      );
    } else {
      await sendExport(response, report, format);
    }
  };

export const reportRoutes = Router().get(
  '/reports/comparison',
  answer((context, {query}) =>
    compareExpenses(context, parse(comparisonFilters, query)),
  ),
);

for (const type of Object.keys(REPORTS)) {
  reportRoutes.get(`/reports/${type}`, sendReport(type));
}
