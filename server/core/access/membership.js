// Who the caller is in a workspace, what they may do and what they may see.
import {todayIn} from '@foredue/domain/dates';
import {can, roleAllows} from '@foredue/domain/permissions';
import {and, eq, sql} from 'drizzle-orm';
import {members} from '../../members/tables.js';
import {workspaces} from '../../workspaces/tables.js';
import {prepared} from '../database/prepared.js';
import {Refusal} from '../http/refusals.js';

export const isActiveMember = (uid, workspaceId) =>
  and(
    eq(members.workspaceId, workspaceId),
    eq(members.uid, uid),
    eq(members.status, 'active'),
  );

const findMembership = prepared('membership', db =>
  db
    .select({member: members, workspace: workspaces})
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspaceId))
    .where(
      isActiveMember(sql.placeholder('uid'), sql.placeholder('workspaceId')),
    ),
);

export const inWorkspace = (context, workspace) => ({
  ...context,
  workspace,
  today: todayIn(workspace.timeZone, context.now),
});

export const withMembership = (context, {member, workspace}) => ({
  ...inWorkspace(context, workspace),
  member,
  language: context.askedLanguage ?? member.language,
});

/** Role and membership are read afresh, never trusted from a token. */
export async function asMember(context, workspaceId) {
  const {db, uid} = context;
  const [found] = await findMembership(db, {workspaceId, uid});
  if (!found) {
    throw new Refusal(403, 'not_a_member');
  }
  return withMembership(context, found);
}

export function requirePermission({member}, action) {
  if (!can(member, action)) {
    const isOverLimit = roleAllows(member.role, action);
    throw new Refusal(403, isOverLimit ? 'member_read_only' : 'forbidden');
  }
}

/** The rows of a table that belong to the workspace. */
export const ofWorkspace = ({workspace}, table, ...conditions) =>
  and(eq(table.workspaceId, workspace.id), ...conditions);

/** The documents or expenses that the member may see. */
export function visible(context, table, ...conditions) {
  const {member} = context;
  const isTheirs = can(member, 'seeAllItems')
    ? undefined
    : eq(table.responsibleUid, member.uid);
  return ofWorkspace(context, table, isTheirs, ...conditions);
}
