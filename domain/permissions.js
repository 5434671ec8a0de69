export const ROLES = ['owner', 'manager', 'member', 'viewer'];

const ROLES_BY_ACTION = {
  seeAllItems: ['owner', 'manager', 'viewer'],
  // A member may edit what they can see, which is what is assigned to them.
  editItems: ['owner', 'manager', 'member'],
  // Add, archive, reassign and delete.
  manageItems: ['owner', 'manager'],

  seeReports: ['owner', 'manager', 'viewer'],
  writeChat: ['owner', 'manager', 'member'],
  // Categories and the default reminder days.
  manageDefaults: ['owner', 'manager'],
  seeTeam: ['owner', 'manager'],
  invite: ['owner', 'manager'],
  // Companies, branches, roles, the plan and the workspace's settings.
  manageWorkspace: ['owner'],
};

const LEFT_WHEN_READ_ONLY = ['seeAllItems', 'seeReports', 'seeTeam'];

export const roleAllows = (role, action) =>
  ROLES_BY_ACTION[action].includes(role);

export const can = (member, action) =>
  roleAllows(member.role, action) &&
  (!member.readOnly || LEFT_WHEN_READ_ONLY.includes(action));

export const canSee = (member, item) =>
  can(member, 'seeAllItems') || item.responsibleUid === member.uid;

/** The roles of the people whom a member may invite and remove. */
export const rolesManagedBy = ({role}) =>
  ({owner: ROLES, manager: ['member', 'viewer']})[role] ?? [];

/** Whether a responsible member is in a position to renew anything. */
export const canAct = member =>
  member.status === 'active' && can(member, 'editItems');

export const canBeResponsible = member =>
  member.status !== 'removed' && roleAllows(member.role, 'editItems');

/** The Owners and Managers, who hear of what nobody else is dealing with. */
export const isLead = member =>
  member.status === 'active' && roleAllows(member.role, 'manageItems');
