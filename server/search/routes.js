import {fileSearch} from '@foredue/domain/schemas/documents';
import {Router} from 'express';
import {answer} from '../core/http/handlers.js';
import {parse} from '../core/http/refusals.js';
import {searchInFiles} from './matches.js';

export const searchRoutes = Router().get(
  '/search',
  answer((context, {query}) =>
    searchInFiles(context, parse(fileSearch, query)),
  ),
);
