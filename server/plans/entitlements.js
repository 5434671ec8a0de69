// The purchase verifier has one method, verify(purchaseId). It gives
// {planId, endsAt} for a purchase that the store knows, null for one that it
// does not, and rejects when the store cannot be reached.
import {addTime} from '@foredue/domain/dates';
import {PLANS, largerPlan} from '@foredue/domain/plans';
import {and, desc, eq, lte} from 'drizzle-orm';
import {ofWorkspace, requirePermission} from '../core/access/membership.js';
import {logWorkspaceChange} from '../core/database/changeLog.js';
import {withWorkspaceLock} from '../core/database/locks.js';
import {Refusal} from '../core/http/refusals.js';
import {ownersOf} from '../members/members.js';
import {workspaces} from '../workspaces/tables.js';
import {markWhatIsOverLimit, usageOf} from './limits.js';
import {entitlements} from './tables.js';

const entitlementsOf = context =>
  context.db
    .select()
    .from(entitlements)
    .where(ofWorkspace(context, entitlements))
    .orderBy(desc(entitlements.endsAt));

export async function describePlan(context) {
  const {planId} = context.workspace;
  const purchases = await entitlementsOf(context);
  return {
    planId,
    limits: PLANS[planId],
    usage: await usageOf(context),
    endsAt: purchases.find(each => each.planId === planId)?.endsAt ?? null,
    ownerNames: (await ownersOf(context)).map(owner => owner.displayName),
  };
}

/** Makes a change to what a workspace is entitled to, and settles its plan. */
const changePlan = (context, id, change) =>
  withWorkspaceLock({...context, workspace: {id}}, async locked => {
    const isThisOne = eq(workspaces.id, id);
    await change(locked.db);
    const [before] = await locked.db.select().from(workspaces).where(isThisOne);
    if (!before) {
      return null;
    }
    const planId = (await entitlementsOf(locked))
      .map(entitlement => entitlement.planId)
      .reduce(largerPlan, before.grantedPlanId);
    await locked.db.update(workspaces).set({planId}).where(isThisOne);

    await logWorkspaceChange(locked);
    const workspace = {...before, planId};
    await markWhatIsOverLimit({...locked, workspace});
    return workspace;
  });

export const grantPlan = (context, workspaceId, grantedPlanId) =>
  changePlan(context, workspaceId, db =>
    db
      .update(workspaces)
      .set({grantedPlanId})
      .where(eq(workspaces.id, workspaceId)),
  );

/** The purchase as the store has it now, or null if it is unknown or over. */
async function verify({purchaseVerifier, now, log}, purchaseId) {
  try {
    const found = await purchaseVerifier.verify(purchaseId);
    return found?.endsAt > now
      ? {planId: found.planId, endsAt: found.endsAt, checkedAt: now}
      : null;
  } catch (error) {
    log.warn({err: error}, 'could not verify a purchase');
    throw new Refusal(503, 'store_unavailable');
  }
}

export async function recordPurchase(context, {purchaseId}) {
  requirePermission(context, 'manageWorkspace');
  if (!context.purchaseVerifier) {
    throw new Refusal(403, 'purchases_unavailable');
  }
  const verified = await verify(context, purchaseId);
  if (!verified) {
    throw new Refusal(403, 'purchase_not_confirmed');
  }

  const workspaceId = context.workspace.id;
  const workspace = await changePlan(context, workspaceId, async db => {
    const {rowCount} = await db
      .insert(entitlements)
      .values({...verified, purchaseId, workspaceId})
      .onConflictDoUpdate({
        target: entitlements.purchaseId,
        set: verified,
        setWhere: ofWorkspace(context, entitlements),
      });
    if (rowCount === 0) {
      throw new Refusal(409, 'purchase_in_use');
    }
  });
  return describePlan({...context, workspace});
}

async function extendOrEnd(context, {purchaseId, workspaceId}) {
  const verified = await verify(context, purchaseId);
  const isThisOne = eq(entitlements.purchaseId, purchaseId);
  await changePlan(context, workspaceId, db =>
    verified
      ? db.update(entitlements).set(verified).where(isThisOne)
      : db.delete(entitlements).where(isThisOne),
  );
}

/** Asks the store, once a day, about each purchase whose end has passed. */
export async function reviewEndedPurchases(context) {
  const {db, now, purchaseVerifier} = context;
  if (!purchaseVerifier) {
    return;
  }
  const ended = await db
    .update(entitlements)
    .set({checkedAt: now})
    .where(
      and(
        lte(entitlements.endsAt, now),
        lte(entitlements.checkedAt, addTime(now, -1, 'day')),
      ),
    )
    .returning();
  for (const entitlement of ended) {
    // A store that cannot be reached downgrades nobody.
    await extendOrEnd(context, entitlement).catch(error => {
      if (error.code !== 'store_unavailable') {
        throw error;
      }
    });
  }
}
