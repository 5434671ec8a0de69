import {
  categoryChanges,
  categoryFilters,
  newCategory,
} from '@foredue/domain/schemas/workspaces';
import {Router} from 'express';
import {listRecords} from '../core/database/records.js';
import {CREATED, answer, idIn, write} from '../core/http/handlers.js';
import {parse} from '../core/http/refusals.js';
import {
  changeCategory,
  createCategory,
  deleteCategory,
  findCategoryOrThrow,
} from './categories.js';
import {presentCategory} from './names.js';
import {categories} from './tables.js';

export const categoryRoutes = Router()
  .get(
    '/categories',
    answer(async (context, {query}) => {
      const page = await listRecords(
        context,
        categories,
        parse(categoryFilters, query),
        query,
      );
      return {
        ...page,
        items: page.items.map(row => presentCategory(context, row)),
      };
    }),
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
    answer((context, request) => findCategoryOrThrow(context, idIn(request))),
  )
  .patch(
    '/categories/:id',
    write((context, request) =>
      changeCategory(
        context,
        idIn(request),
        parse(categoryChanges, request.body),
      ),
    ),
  )
  .delete(
    '/categories/:id',
    write((context, request) => deleteCategory(context, idIn(request))),
  );
