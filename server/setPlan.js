import {PLAN_IDS} from '@foredue/domain/plans';
import {id} from '@foredue/domain/schemas/fields';
import pino from 'pino';
import {closeDatabase, connectDatabase} from './core/database/connect.js';
import {grantPlan} from './plans/entitlements.js';

function stop(message) {
  console.error(message);
  process.exit(1);
}

const workspaceId = id.safeParse(process.argv[2]).data;
const planId = process.argv[3];
if (!workspaceId || !PLAN_IDS.includes(planId)) {
  stop(`Usage: npm run set-plan -- <workspaceId> <${PLAN_IDS.join('|')}>`);
}
if (!process.env.DATABASE_URL) {
  stop('DATABASE_URL is missing.');
}

const database = connectDatabase(process.env.DATABASE_URL, pino());
const workspace = await grantPlan(
  {...database, now: new Date()},
  workspaceId,
  planId,
);
await closeDatabase(database);
if (!workspace) {
  stop(`There is no workspace ${workspaceId}.`);
}
console.log(`${workspace.name} is on the ${workspace.planId} plan.`);
