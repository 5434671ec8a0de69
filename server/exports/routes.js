import {safeFileName} from '@foredue/domain/files';
import {exportFileName} from '@foredue/domain/reports';
import {groupBy} from 'es-toolkit';
import {Router} from 'express';
import {requirePermission} from '../core/access/membership.js';
import {openPart} from '../files/fileStore.js';
import {sendZip} from '../files/zip.js';
import {writeTable} from '../reports/csv.js';
import {fieldWordingFor} from '../reports/wording.js';
import {placeFiles} from './paths.js';
import {SHEETS} from './sheets.js';

async function sendEverything(_request, response) {
  const {context} = response.locals;
  requirePermission(context, 'manageWorkspace');
  const wording = await fieldWordingFor(context);
  const placed = await placeFiles(context, wording);
  const placedByRecord = groupBy(placed, ({recordId}) => recordId);

  async function* withFilePaths(batches) {
    for await (const rows of batches) {
      yield rows.map(row => ({
        ...row,
        files: placedByRecord[row.id]?.map(({path}) => path).join('\n'),
      }));
    }
  }
  await sendZip(
    response,
    exportFileName(safeFileName(context.workspace.name), context.today, 'zip'),
    [
      ...Object.entries(SHEETS).map(([name, {columns, rows}]) => ({
        name: `${name}.csv`,
        compress: true,
        open: () =>
          writeTable(context, wording, columns, withFilePaths(rows(context))),
      })),
      ...placed.map(({path, fileKey}) => ({
        name: path,
        open: () => openPart(context, fileKey, 'original'),
      })),
    ],
  );
}

export const exportRoutes = Router().get('/export', sendEverything);
