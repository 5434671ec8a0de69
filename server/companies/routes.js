import {
  branchFields,
  branchFilters,
  companyFields,
  newBranch,
  newCompany,
  typedConfirmation,
} from '@foredue/domain/schemas/workspaces';
import {Router} from 'express';
import {findRecordOrThrow, listRecords} from '../core/database/records.js';
import {CREATED, answer, idIn, write} from '../core/http/handlers.js';
import {parse} from '../core/http/refusals.js';
import {changeBranch, createBranch, deleteBranch} from './branches.js';
import {changeCompany, createCompany, membersOfCompany} from './companies.js';
import {deleteCompany} from './deletion.js';
import {branches, companies} from './tables.js';

const show = table =>
  answer((context, request) =>
    findRecordOrThrow(context, table, idIn(request)),
  );

const change = (save, schema) =>
  write((context, request) =>
    save(context, idIn(request), parse(schema, request.body)),
  );

export const companyRoutes = Router()
  .get(
    '/companies',
    answer((context, {query}) => listRecords(context, companies, {}, query)),
  )
  .post(
    '/companies',
    write(
      (context, {body}) => createCompany(context, parse(newCompany, body)),
      CREATED,
    ),
  )
  .get('/companies/:id', show(companies))
  .get(
    '/companies/:id/members',
    answer((context, request) => membersOfCompany(context, idIn(request))),
  )
  .patch('/companies/:id', change(changeCompany, companyFields.partial()))
  .delete(
    '/companies/:id',
    write((context, request) =>
      deleteCompany(
        context,
        idIn(request),
        parse(typedConfirmation, request.query),
      ),
    ),
  )
  .get(
    '/branches',
    answer((context, {query}) =>
      listRecords(context, branches, parse(branchFilters, query), query),
    ),
  )
  .post(
    '/branches',
    write(
      (context, {body}) => createBranch(context, parse(newBranch, body)),
      CREATED,
    ),
  )
  .get('/branches/:id', show(branches))
  .patch('/branches/:id', change(changeBranch, branchFields.partial()))
  .delete(
    '/branches/:id',
    write((context, request) => deleteBranch(context, idIn(request))),
  );
