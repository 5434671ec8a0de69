import {eq} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import {ofWorkspace} from '../core/access/membership.js';
import {loggedWrites} from '../core/database/changeLog.js';
import {first} from '../core/database/queries.js';
import {categories} from './tables.js';

export const categoryWrites = loggedWrites({
  kind: 'category',
  table: categories,
  personalFields: row => pick(row, ['name', 'reminderDays', 'responsibleUid']),
});

export const renewalCategory = context =>
  first(
    context.db
      .select()
      .from(categories)
      .where(
        ofWorkspace(context, categories, eq(categories.preset, 'renewal')),
      ),
  );
