import {
  expenseChanges,
  expenseDeletion,
  expenseFilters,
  newExpense,
  seriesScope,
} from '@foredue/domain/schemas/expenses';
import {Router} from 'express';
import {CREATED, answer, idIn, write} from '../core/http/handlers.js';
import {parse, parseWithAmounts} from '../core/http/refusals.js';
import {deleteExpense} from './deletion.js';
import {changeExpense, createExpense, findExpenseOrThrow} from './expenses.js';
import {listExpenses, presentExpense, totalExpenses} from './listing.js';

export const expenseRoutes = Router()
  .get(
    '/expenses',
    answer((context, {query}) =>
      listExpenses(context, parse(expenseFilters, query), query),
    ),
  )
  .get(
    '/expenses/totals',
    answer((context, {query}) =>
      totalExpenses(context, parse(expenseFilters, query)),
    ),
  )
  .post(
    '/expenses',
    write(
      (context, {body}) =>
        createExpense(
          context,
          parseWithAmounts(context, newExpense, body, context.workspace),
        ),
      CREATED,
    ),
  )
  .get(
    '/expenses/:id',
    answer(async (context, request) =>
      presentExpense(context, await findExpenseOrThrow(context, idIn(request))),
    ),
  )
  .patch(
    '/expenses/:id',
    write(async (context, request) => {
      const expense = await findExpenseOrThrow(context, idIn(request));
      const edit = parseWithAmounts(
        context,
        expenseChanges,
        request.body,
        expense,
      );
      return changeExpense(
        context,
        expense,
        edit,
        parse(seriesScope, request.query),
      );
    }),
  )
  .delete(
    '/expenses/:id',
    write((context, request) =>
      deleteExpense(context, idIn(request), {
        ...parse(seriesScope, request.query),
        ...parse(expenseDeletion, request.body),
      }),
    ),
  );
