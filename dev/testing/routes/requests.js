// Good requests, each with every field that its route takes. Each is a function
// of the team, and gives {params, query, body, headers}.
import {randomUUID} from 'node:crypto';
import {signatureOf} from '../../../server/core/secrets.js';
import {unsubscribeUrlOf} from '../../../server/reminders/unsubscribing.js';
import {fileForm} from '../../apiClient.js';
import {newAddress, pdf, sheetForm} from './team.js';

const DAY = '2025-03-01';
const LATER = '2025-03-31';

const query = values => () => ({query: values});
const body = values => () => ({body: values});

/** The path names a fresh record of this kind. */
export const a = kind => async team => ({
  params: {id: (await team.fresh[kind]()).id},
});

export const deleted =
  (kind, collection = `${kind}s`) =>
  async team => {
    const request = await a(kind)(team);
    await team.owner.delete(
      `/${collection}/${request.params.id}?confirmName=Northline`,
    );
    return request;
  };

export const ownId = () => ({body: {id: randomUUID()}});
export const page = query({limit: 50, cursor: '1'});
export const newestPage = query({limit: 50, cursor: '999999'});
export const dayPage = query({limit: 50, cursor: `${DAY}_${randomUUID()}`});

const filing = (team, item) => ({
  companyId: item.companyId,
  branchId: team.branch.id,
  categoryId: item.categoryId,
  responsibleUid: team.callers.member.uid,
});

export const documentFilters = team => ({
  query: {
    ...filing(team, team.document),
    q: 'fire',
    status: 'expiring',
    expiresFrom: DAY,
    expiresTo: LATER,
    order: 'desc',
  },
});

export const documentFields = team => ({
  body: {
    ...filing(team, team.document),
    title: 'Lease',
    number: 'L-1',
    issuer: 'Port',
    holder: 'Van 4',
    issueDate: DAY,
    expiryDate: LATER,
    reminderDays: [7],
    noticeDays: 14,
    renewalCost: '500',
    currency: 'EUR',
    notes: 'Keys',
  },
});

export const withFiles = ({fileKey}) => ({body: {fileKeys: [fileKey]}});

export const documentChanges = ({fileKey}) => ({
  body: {
    addFileKeys: [fileKey],
    removeFileKeys: [],
    notRenewing: false,
    renewalStarted: true,
    previous: {title: 'Old'},
  },
});

export const renewal = body({
  expiryDate: '2026-03-20',
  issueDate: DAY,
  cost: '500',
  number: 'L-2',
});
export const selection = async ({fresh}) => ({
  body: {ids: [(await fresh.document()).id]},
});
export const sharedValues = body({reminderDays: [14], notRenewing: true});
export const categoryDefaults = body({
  icon: 'passport',
  reminderDays: [90],
  applyToExisting: true,
});

export const reminderLink =
  kind =>
  async ({fresh}) => {
    const [id, secret] = (await fresh.reminderUrl(await fresh[kind]()))
      .split('/')
      .slice(-2);
    return {params: {id, secret}};
  };

export const sheetUpload = () => ({body: sheetForm()});
export const importChanges = body({
  sheet: 0,
  headerRow: 0,
  columns: [{index: 0, field: 'title'}],
  dayOrder: 'dayFirst',
  updateAll: true,
});
export const readyRows = query({state: 'ready'});
export const rowCorrection = () => ({
  params: {key: '2.1'},
  body: {expiryDate: LATER},
});

export const seenTitle = body({previous: {title: 'Old'}});
export const changesCursor = query({after: `${randomUUID()}_owner_1`});
export const linkDays = body({
  days: 7,
  recipient: 'Alder Bank',
  password: 'open sesame',
});

export const linkedDocuments = ({document}) => ({
  body: {documentIds: [document.id]},
});

export const wordInFile = query({q: 'licence'});

export const expenseFilters = team => ({
  query: {
    ...filing(team, team.expenseWith()),
    from: DAY,
    to: LATER,
    status: 'unpaid',
    owed: true,
    documentId: team.document.id,
  },
});

export const expenseFields = team => ({
  body: {
    ...filing(team, team.expenseWith()),
    title: 'Rent',
    amount: '100',
    currency: 'EUR',
    dueDate: DAY,
    documentId: team.document.id,
    status: 'paid',
    paidAt: DAY,
    notes: 'Keys',
    receiptKey: team.fileKey,
  },
});

export const schedule = body({recurrence: 'monthly', recurrenceEnd: LATER});
export const expenseChanges = body({
  recurrence: 'none',
  previous: {title: 'Old'},
});
export const scope = query({scope: 'future'});

export function calendarFilters(team) {
  const {companyId, branchId, responsibleUid} = filing(team, team.document);
  return {
    query: {
      companyId,
      branchId,
      responsibleUid,
      from: DAY,
      to: LATER,
      kind: 'document',
      owed: true,
    },
  };
}

export const asJson = query({format: 'json'});
export const asCsv = query({format: 'csv'});
export const daysAhead = query({days: 30});
export const period = query({period: 'quarter'});
export const twoPeriods = query({previous: DAY, current: LATER});

export const upload = () => ({body: fileForm(pdf, 'licence.pdf')});
export const theFile = ({fileKey}) => ({params: {key: fileKey}});
export const fileToScan = ({fileKey}) => ({body: {fileKey}});
export const theScan = ({scan}) => ({params: {id: scan.id}});
export const firstPage = () => ({params: {page: 1}});

const tokenIn = ({url}) => ({
  params: {token: url.split('/').at(-1).replace('.ics', '')},
});

export const linkToken = async ({fresh}) => tokenIn(await fresh.link());
export const feedToken = async ({owner}) =>
  tokenIn(await owner.post('/calendar/feed'));

export const unsubscribeToken = ({server, owner}) =>
  tokenIn({url: unsubscribeUrlOf(server.services, owner)});

export const addressForm = () => ({body: new Blob([`email=${newAddress()}`])});

export const theThread = ({document}) => ({params: {id: document.lastingId}});
export const ofThread = ({document}) => ({
  query: {threadId: document.lastingId},
});
export const readUpTo = body({position: 1});

export const message = ({document, owner}) => ({
  body: {
    threadId: document.lastingId,
    text: 'Sent today',
    mentions: [owner.uid],
  },
});

export const companyFields = body({name: 'Alder', taxId: 'B-1', notes: 'Mill'});
export const branchFields = () => ({
  body: {name: `Depot ${randomUUID()}`, city: 'Port Alder'},
});
export const inCompany = ({company}) => ({body: {companyId: company.id}});
export const ofCompany = ({company}) => ({query: {companyId: company.id}});
export const categoryName = () => ({body: {name: `Fuel ${randomUUID()}`}});
export const categoryKind = body({kind: 'expense'});
export const ofKind = query({kind: 'expense'});
export const confirming = confirmName => query({confirmName});

export const holdingDocument = ({document}) => ({
  query: {holding: document.id},
});
export const theWorkspace = ({id}) => ({params: {id}});
export const workspaceFields = body({
  name: 'Harbor Group',
  currency: 'USD',
  timeZone: 'UTC',
});
export const defaultDays = body({defaultReminderDays: [30, 7, 1]});
export const displayName = body({displayName: 'Sam Lee'});
export const purchase = () => ({
  body: {purchaseId: `fake.business.${randomUUID()}`},
});

export const address = () => ({body: {email: newAddress()}});
export const viewerRole = body({role: 'viewer'});
export const successor = ({owner}) => ({query: {successorUid: owner.uid}});
export const asRead = body({read: true});

export const membersSettings = ({callers}) => ({
  params: {id: callers.member.uid},
  body: {
    language: 'en',
    channels: {email: true},
    whatsapp: '+34 612 345 678',
    whatsappOptIn: false,
    pushToken: 'token',
  },
});

export const code = async ({fresh}) => ({body: await fresh.code()});

export const refreshToken = async ({fresh}) => ({
  body: {refreshToken: (await fresh.session()).refreshToken, workspaceId: null},
});

export const webhookToken = ({server}) => ({
  query: {'hub.verify_token': server.services.settings.WHATSAPP_VERIFY_TOKEN},
});

export function signedReport({server}) {
  const report = {entry: []};
  const secret = server.services.settings.WHATSAPP_APP_SECRET;
  const signature = signatureOf(secret, JSON.stringify(report));
  return {
    body: report,
    headers: {'X-Hub-Signature-256': `sha256=${signature}`},
  };
}
