// Every route of the API, how it answers each caller, and a good request for it.
import * as good from './requests.js';

const {a} = good;

// `member` is responsible for the items asked about, and `otherMember` is not.
// `outsider` owns another workspace, and `visitor` is not signed in.
const CALLERS = [
  'owner',
  'manager',
  'member',
  'otherMember',
  'viewer',
  'outsider',
  'visitor',
];

export const OK = 'ok';

const PUBLIC = [OK, OK, OK, OK, OK, OK, OK];

// These act on the caller's own workspace, so the outsider gets theirs.
const ANY_ROLE = [OK, OK, OK, OK, OK, OK, 401];
const ANY_EDITOR = [OK, OK, OK, OK, 403, OK, 401];
const ANY_BUT_MEMBERS = [OK, OK, 403, 403, OK, OK, 401];
const ANY_LEAD = [OK, OK, 403, 403, 403, OK, 401];
const ANY_OWNER = [OK, 403, 403, 403, 403, OK, 401];

// These name a record that the whole team sees.
const TEAM = [OK, OK, OK, OK, OK, 404, 401];
const TEAM_LEADS = [OK, OK, 403, 403, 403, 404, 401];
const TEAM_OWNER = [OK, 403, 403, 403, 403, 404, 401];

// These name a document or expense, or something of one.
const READERS = [OK, OK, OK, 404, OK, 404, 401];
const EDITORS = [OK, OK, OK, 404, 403, 404, 401];
const DELETERS = [OK, OK, 403, 404, 403, 404, 401];

// These file a new record under the team's company, which no outsider can name.
const FILING_LEADS = [OK, OK, 403, 403, 403, 400, 401];
const FILING_OWNER = [OK, 403, 403, 403, 403, 400, 401];

// These name something in the bin, which only Owners and Managers see.
const BIN_LEADS = [OK, OK, 404, 404, 404, 404, 401];
const BIN_OWNER = [OK, 403, 404, 404, 404, 404, 401];

// These name something of the member's own.
const ADDRESSEE = [404, 404, OK, 404, 404, 404, 401];
const THEMSELVES = [403, 403, OK, 403, 403, 404, 401];

// prettier-ignore
const ROWS = [
  ['GET /health', PUBLIC],
  ['POST /auth/code', PUBLIC, good.address],
  ['POST /auth/verify', PUBLIC, good.code],
  ['POST /auth/refresh', PUBLIC, good.refreshToken],
  ['POST /auth/sign-out', PUBLIC, good.refreshToken],
  ['GET /webhooks/whatsapp', PUBLIC, good.webhookToken],
  ['POST /webhooks/whatsapp', PUBLIC, good.signedReport],
  ['GET /s/:token', PUBLIC, good.linkToken],
  ['POST /s/:token', PUBLIC, good.linkToken],
  ['GET /s/:token/all.zip', PUBLIC, good.linkToken],
  ['GET /s/:token/files/:key', PUBLIC, good.linkToken, good.theFile],
  ['GET /s/:token/files/:key/thumbnail', PUBLIC, good.linkToken, good.theFile],
  ['GET /feeds/:token.ics', PUBLIC, good.feedToken],
  ['GET /privacy', PUBLIC],
  ['GET /delete-account', PUBLIC],
  ['POST /delete-account', PUBLIC, good.addressForm],
  ['GET /unsubscribe/:token', PUBLIC, good.unsubscribeToken],
  ['POST /unsubscribe/:token', PUBLIC, good.unsubscribeToken],
  ['GET /open', PUBLIC],
  ['GET /open/documents/:id', PUBLIC, a('document')],
  ['GET /open/expenses/:id', PUBLIC, a('expense')],

  ['GET /open/documents/:id/:secret', PUBLIC, good.reminderLink('document')],
  ['POST /open/documents/:id/:secret', PUBLIC, good.reminderLink('document')],
  ['GET /open/expenses/:id/:secret', PUBLIC, good.reminderLink('expense')],
  ['POST /open/expenses/:id/:secret', PUBLIC, good.reminderLink('expense')],

  ['PATCH /documents', ANY_LEAD, good.selection, good.sharedValues],
  ['DELETE /documents', ANY_LEAD, good.selection],
  ['GET /documents', ANY_ROLE, good.documentFilters, good.dayPage],
  ['GET /documents/counts', ANY_ROLE, good.documentFilters],
  ['POST /documents', FILING_LEADS, good.ownId, good.documentFields, good.withFiles],
  ['GET /documents/:id', READERS, a('document')],
  ['GET /documents/:id/versions', READERS, a('document')],
  ['GET /documents/:id/files', READERS, a('document')],
  ['GET /documents/:id/reminders', READERS, a('document')],
  ['GET /documents/:id/links', READERS, a('document')],
  ['PATCH /documents/:id', EDITORS, a('document'), good.documentFields, good.documentChanges],
  ['POST /documents/:id/renew', EDITORS, a('document'), good.ownId, good.renewal, good.seenTitle, good.withFiles],
  ['POST /documents/:id/links', EDITORS, a('document'), good.linkDays],
  ['GET /links', ANY_ROLE],
  ['POST /links', EDITORS, good.linkedDocuments, good.linkDays],
  ['DELETE /links/:id', EDITORS, a('link')],
  ['DELETE /documents/:id', DELETERS, a('document'), good.seenTitle],

  ['POST /files', ANY_EDITOR, good.upload],
  ['GET /files/:key', READERS, good.theFile],
  ['GET /files/:key/thumbnail', READERS, good.theFile],
  ['GET /search', ANY_ROLE, good.wordInFile],
  ['POST /scans', EDITORS, good.fileToScan],
  ['GET /scans/:id', READERS, good.theScan],
  ['GET /scans/:id/pages/:page', READERS, good.theScan, good.firstPage],

  ['GET /papers', ANY_LEAD, good.page],
  ['POST /papers', TEAM_LEADS, good.fileToScan],
  ['POST /papers/:id/read', TEAM_LEADS, a('paper')],
  ['DELETE /papers/:id', TEAM_LEADS, a('paper')],
  ['GET /forwarding', ANY_LEAD],
  ['POST /forwarding', ANY_LEAD],

  ['GET /imports', ANY_LEAD, good.newestPage],
  ['POST /imports', ANY_LEAD, good.sheetUpload],
  ['GET /imports/:id', TEAM_LEADS, a('import')],
  ['PATCH /imports/:id', TEAM_LEADS, a('import'), good.importChanges],
  ['GET /imports/:id/rows', TEAM_LEADS, a('import'), good.page, good.readyRows],
  ['PATCH /imports/:id/rows/:key', TEAM_LEADS, a('import'), good.rowCorrection],
  ['GET /imports/:id/left-out', TEAM_LEADS, a('import')],
  ['POST /imports/:id/commit', TEAM_LEADS, a('import')],
  ['DELETE /imports/:id', TEAM_LEADS, a('import')],

  ['GET /expenses', ANY_ROLE, good.expenseFilters, good.dayPage],
  ['GET /expenses/totals', ANY_ROLE, good.expenseFilters],
  ['POST /expenses', FILING_LEADS, good.ownId, good.expenseFields, good.schedule],
  ['GET /expenses/:id', READERS, a('expense')],
  ['PATCH /expenses/:id', EDITORS, a('expense'), good.scope, good.expenseFields, good.expenseChanges],
  ['DELETE /expenses/:id', DELETERS, a('expense'), good.scope, good.seenTitle],

  ['GET /dashboard', ANY_ROLE],
  ['GET /calendar', ANY_ROLE, good.calendarFilters],
  ['GET /calendar/items', ANY_ROLE, good.calendarFilters, good.dayPage],
  ['GET /calendar/overdue', ANY_ROLE, good.calendarFilters],
  ['POST /calendar/feed', ANY_ROLE],

  ['GET /reminders/coming', ANY_ROLE],
  ['GET /reminders/attention', ANY_LEAD, good.dayPage],
  ['POST /reminders/test', ANY_ROLE],
  ['GET /notifications', ANY_ROLE, good.newestPage],
  ['POST /notifications/read', ANY_ROLE],
  ['GET /notifications/:id', ADDRESSEE, a('notification')],
['PATCH /notifications/:id', ADDRESSEE, a('notification'), good.asRead],
  ['DELETE /notifications/:id', ADDRESSEE, a('notification')],

  ['GET /messages', READERS, good.ofThread, good.newestPage],
  ['POST /messages', EDITORS, good.ownId, good.message],
  ['GET /messages/unread', ANY_ROLE],
  ['GET /threads', ANY_ROLE, good.newestPage],
  ['GET /threads/:id', READERS, good.theThread],
  ['POST /threads/:id/read', READERS, good.theThread, good.readUpTo],

  ['GET /reports/documents', ANY_BUT_MEMBERS, good.documentFilters, good.dayPage, good.asJson],
  ['GET /reports/expiring', ANY_BUT_MEMBERS, good.documentFilters, good.daysAhead, good.asCsv],
  ['GET /reports/renewal-costs', ANY_BUT_MEMBERS, good.documentFilters, good.period, good.asCsv],
  ['GET /reports/expenses', ANY_BUT_MEMBERS, good.expenseFilters, good.period, good.asJson],
  ['GET /reports/comparison', ANY_BUT_MEMBERS, good.expenseFilters, good.period, good.twoPeriods],

  ['GET /companies', ANY_ROLE, good.page],
  ['POST /companies', ANY_OWNER, good.ownId, good.companyFields],
  ['GET /companies/:id', TEAM, a('company')],
  ['GET /companies/:id/members', TEAM, a('company')],
  ['PATCH /companies/:id', TEAM_OWNER, a('company'), good.companyFields],
  ['DELETE /companies/:id', TEAM_OWNER, a('company'), good.confirming('Northline')],
  ['GET /branches', ANY_ROLE, good.ofCompany, good.page],
  ['POST /branches', FILING_OWNER, good.ownId, good.inCompany, good.branchFields],
  ['GET /branches/:id', TEAM, a('branch')],
  ['PATCH /branches/:id', TEAM_OWNER, a('branch'), good.branchFields],
  ['DELETE /branches/:id', TEAM_OWNER, a('branch')],
  ['GET /categories', ANY_ROLE, good.ofKind, good.page],
  ['POST /categories', ANY_LEAD, good.ownId, good.categoryName, good.categoryKind],
  ['GET /categories/:id', TEAM, a('category')],
  ['PATCH /categories/:id', TEAM_LEADS, a('category'), good.categoryName, good.categoryDefaults],
  ['DELETE /categories/:id', TEAM_LEADS, a('category')],

  ['GET /me', ANY_ROLE],
  ['GET /members', ANY_ROLE, good.page],
  ['POST /members', ANY_LEAD, good.address, good.viewerRole, good.displayName],
  ['GET /members/:id', TEAM, a('colleague')],
  ['GET /members/:id/responsibilities', TEAM_LEADS, a('colleague')],
  ['PATCH /members/:id', TEAM_OWNER, a('colleague'), good.viewerRole],
  ['PATCH /members/:id', THEMSELVES, good.membersSettings, good.displayName],
  ['DELETE /members/:id', TEAM_LEADS, a('colleague'), good.successor],
  ['GET /invitations', ANY_ROLE],
  ['POST /invitations/:id/accept', ADDRESSEE, a('invitation')],
  ['POST /invitations/:id/decline', ADDRESSEE, a('invitation')],

  ['GET /changes', ANY_ROLE, good.changesCursor],
  ['GET /history', ANY_LEAD, good.newestPage],
  ['GET /documents/:id/history', READERS, a('document'), good.newestPage],
  ['GET /expenses/:id/history', READERS, a('expense'), good.newestPage],
  ['POST /documents/:id/undo-renewal', DELETERS, a('renewedDocument')],
  ['GET /bin', ANY_LEAD, good.newestPage],
  ['POST /documents/:id/restore', BIN_LEADS, good.deleted('document')],
  ['POST /expenses/:id/restore', BIN_LEADS, good.deleted('expense')],
  ['POST /companies/:id/restore', BIN_OWNER, good.deleted('company', 'companies')],
  ['DELETE /bin/:id', BIN_OWNER, good.deleted('document')],
  ['GET /export', ANY_OWNER],

  ['GET /plan', ANY_ROLE],
  ['POST /plan/purchases', ANY_OWNER, good.purchase],
  ['GET /workspaces', ANY_ROLE, good.holdingDocument],
  ['POST /workspaces', ANY_ROLE, good.ownId, good.workspaceFields, good.displayName],
  ['GET /workspaces/:id', TEAM, good.theWorkspace],
  ['PATCH /workspaces/:id', TEAM_OWNER, good.theWorkspace, good.workspaceFields],
  ['PATCH /workspaces/:id', TEAM_LEADS, good.theWorkspace, good.defaultDays],
  ['DELETE /workspaces/:id', TEAM_OWNER, good.theWorkspace, good.confirming('Harbor Group')],
  ['POST /auth/sign-out-everywhere', ANY_ROLE],
  // A last Owner has to hand the workspace over first.
  ['DELETE /account', [409, OK, OK, OK, OK, 409, 401]],
];

async function requestOf(parts, team) {
  const request = {};
  for (const part of parts) {
    for (const [place, values] of Object.entries(await part(team))) {
      request[place] = request[place] ? {...request[place], ...values} : values;
    }
  }
  return request;
}

export const ROUTE_TABLE = ROWS.map(([route, answers, ...parts]) => ({
  route,
  answers: Object.fromEntries(CALLERS.map((caller, n) => [caller, answers[n]])),
  requestFor: team => requestOf(parts, team),
  takesForm: /^POST \/(s|delete-account|unsubscribe)\b/.test(route),
  endsTheTeam: [
    'DELETE /workspaces/:id',
    'DELETE /account',
    'POST /auth/sign-out-everywhere',
  ].includes(route),
}));
