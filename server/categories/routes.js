import {
  categoryFields,
  categoryFilters,
  newCategory,
} from '@foredue/domain/schemas/workspaces';
import {Router} from 'express';
import {CREATED, answer, idIn, write} from '../http/handlers.js';
import {parse} from '../http/refusals.js';
import {findRecord, listRecords} from '../workspaces/records.js';
import {createCategory, deleteCategory, renameCategory} from './categories.js';
import {categories} from './tables.js';

export const categoryRoutes = Router()
  .get(
    '/categories',
    answer((context, {query}) =>
      listRecords(context, categories, parse(categoryFilters, query), query),
    ),
  )
  .post(
    '/categories',
    write(
      (context, {body}) => createCategory(context, parse(newCategory, body)),
      CREATED,
    ),
  )
  .get(
    '/categories/:id',
    answer((context, request) =>
      findRecord(context, categories, idIn(request)),
    ),
  )
  .patch(
    '/categories/:id',
    write((context, request) =>
      renameCategory(
        context,
        idIn(request),
        parse(categoryFields, request.body),
      ),
    ),
  )
  .delete(
    '/categories/:id',
    write((context, request) => deleteCategory(context, idIn(request))),
  );
