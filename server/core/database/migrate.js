import path from 'node:path';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import {withGlobalLock} from './locks.js';

const migrationsFolder = path.join(import.meta.dirname, '../../migrations');

export const migrateDatabase = database =>
  withGlobalLock(database, 'migrate', async () => {
    await migrate(database.db, {migrationsFolder});
    await runMigrations({pgPool: database.pools.jobs});
  });
