import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import addressparser from 'nodemailer/lib/addressparser';
import {requirePermission} from '../core/access/membership.js';
import {isAnyOf} from '../core/database/queries.js';
import {workspaces} from '../workspaces/tables.js';

// A workspace's address is the server's own, with a secret after a plus sign.

const KEY_IN_HEADER = /\+([0-9a-f]{32})@/gi;

export function describeForwarding(context) {
  const {mailReader, settings, workspace} = context;
  requirePermission(context, 'seeTeam');
  const [{address}] = addressparser(settings.MAIL_FROM);
  const key = workspace.forwardingKey.replaceAll('-', '');
  return {address: mailReader ? address.replace(/(\+.*)?@/, `+${key}@`) : null};
}

export async function replaceForwarding(context) {
  requirePermission(context, 'manageItems');
  const [workspace] = await context.db
    .update(workspaces)
    .set({forwardingKey: randomUUID()})
    .where(eq(workspaces.id, context.workspace.id))
    .returning();
  return describeForwarding({...context, workspace});
}

/** A blind copy names its recipient only in a header that the mail server adds. */
export function addresseesOf({db}, {headerLines}) {
  const keys = headerLines.flatMap(({line}) =>
    [...line.matchAll(KEY_IN_HEADER)].map(([, key]) => key),
  );
  return db
    .select()
    .from(workspaces)
    .where(isAnyOf(workspaces.forwardingKey, keys));
}
