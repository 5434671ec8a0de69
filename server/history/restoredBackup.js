// A backup knows nothing of what was revoked, or of who was removed, after it was made.
import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import {sessions, signInCodes} from '../auth/tables.js';
import {ofWorkspace} from '../core/access/membership.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {forEachWorkspace} from '../core/jobs/eachWorkspace.js';
import {translatorFor} from '../core/locales/index.js';
import {failureOf} from '../core/mail/sendFailure.js';
import {shareLinks} from '../links/tables.js';
import {ownersOf} from '../members/members.js';
import {members} from '../members/tables.js';
import {memberWrites} from '../members/writes.js';
import {notify} from '../notifications/writes.js';
import {workspaces} from '../workspaces/tables.js';

function warningLetter({workspace}, {language}) {
  const t = translatorFor(language);
  const values = {workspace: workspace.name};
  return {
    language,
    subject: t('mail.restored.subject', values),
    heading: t('mail.restored.heading'),
    intro: t('mail.restored.intro', values),
    footer: t('mail.restored.footer'),
  };
}

/** Gives the workspace's Owners. */
async function startAfresh(context) {
  const {db, workspace} = context;
  await db
    .update(workspaces)
    .set({logId: randomUUID(), forwardingKey: randomUUID()})
    .where(eq(workspaces.id, workspace.id));
  await db.delete(shareLinks).where(ofWorkspace(context, shareLinks));
  await memberWrites.updateWhere(context, undefined, {
    feedTokenHash: null,
    pushToken: null,
    linkKey: randomUUID(),
  });
  await memberWrites.updateWhere(context, eq(members.status, 'invited'), {
    invitationExpiresAt: context.now,
  });
  const owners = await ownersOf(context);
  await notify(
    context,
    owners.map(({uid}) => ({uid, kind: 'restored'})),
  );
  return owners;
}

/**
 * Ends every sign-in, link and feed, starts each phone's copy over, and tells the
 * Owners. Gives the addresses of those who could not be mailed.
 */
export async function settleRestoredBackup(services) {
  const {db, mailer} = services;
  const unreached = [];
  await db.delete(sessions);
  await db.delete(signInCodes);
  await forEachWorkspace(
    services,
    await db.select().from(workspaces),
    async context => {
      for (const owner of await withWorkspaceLock(context, startAfresh)) {
        const sending = mailer.send({
          to: owner.email,
          letter: warningLetter(context, owner),
        });
        if (await failureOf(context, sending)) {
          unreached.push(owner.email);
        }
      }
    },
  );
  return unreached;
}
