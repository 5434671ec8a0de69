import {
  newWorkspace,
  typedConfirmation,
  workspaceChanges,
  workspaceFilters,
} from '@foredue/domain/schemas/workspaces';
import {Router} from 'express';
import {withWorkspaceLock} from '../core/database/locks.js';
import {CREATED, answer, idIn, write} from '../core/http/handlers.js';
import {notFound, parse} from '../core/http/refusals.js';
import {
  changeWorkspace,
  createWorkspace,
  deleteWorkspace,
  listWorkspaces,
  presentWorkspace,
} from './workspaces.js';

export const ownWorkspaceRoutes = Router()
  .get(
    '/workspaces',
    answer(async (context, {query}) => ({
      items: await listWorkspaces(context, parse(workspaceFilters, query)),
      nextCursor: null,
    })),
  )
  .post(
    '/workspaces',
    answer(
      (context, {body}) =>
        // In turn, so that a burst cannot pass the limit on them.
        context.turns.toWrite(`account ${context.uid}`, () =>
          createWorkspace(context, parse(newWorkspace, body)),
        ),
      CREATED,
    ),
  );

export const workspaceRoutes = Router()
  .param('id', (request, {locals}, next) =>
    idIn(request) === locals.context.workspace.id ? next() : next(notFound()),
  )
  .get(
    '/workspaces/:id',
    answer(({workspace}) => presentWorkspace(workspace)),
  )
  .patch(
    '/workspaces/:id',
    write((context, {body}) =>
      changeWorkspace(context, parse(workspaceChanges, body)),
    ),
  )
  .delete(
    '/workspaces/:id',
    // Not a `write`: no workspace is left in which to keep the answer.
    answer((context, {query}) =>
      withWorkspaceLock(context, locked =>
        deleteWorkspace(locked, parse(typedConfirmation, query)),
      ),
    ),
  );
