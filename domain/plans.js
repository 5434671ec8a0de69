// null means unlimited. The order is from the smallest plan to the largest.
export const PLANS = {
  free: {maxCompanies: 1, maxBranches: 1, maxMembers: 2, aiScansPerMonth: 10},
  pro: {maxCompanies: 5, maxBranches: 20, maxMembers: 15, aiScansPerMonth: 200},
  business: {
    maxCompanies: null,
    maxBranches: null,
    maxMembers: 100,
    aiScansPerMonth: 1000,
  },
};

export const PLAN_IDS = Object.keys(PLANS);

const LIMIT_FIELDS = {
  companies: 'maxCompanies',
  branches: 'maxBranches',
  members: 'maxMembers',
  scans: 'aiScansPerMonth',
};

export const LIMITED_THINGS = Object.keys(LIMIT_FIELDS);

export const limitOf = (planId, thing) =>
  PLANS[planId][LIMIT_FIELDS[thing]] ?? Infinity;

export const largerPlan = (planId, otherId) =>
  PLAN_IDS.indexOf(otherId) > PLAN_IDS.indexOf(planId) ? otherId : planId;
