import {randomUUID} from 'node:crypto';
import {eq, or} from 'drizzle-orm';
import {asMember} from '../../../server/core/access/membership.js';
import {insertRecord} from '../../../server/core/database/records.js';
import {documents} from '../../../server/documents/tables.js';
import {expenses} from '../../../server/expenses/tables.js';
import {notify} from '../../../server/notifications/writes.js';
import {newDelivery} from '../../../server/reminders/deliveries.js';
import {stepsWhere} from '../../../server/reminders/dispatch.js';
import {reminderUrl} from '../../../server/reminders/links.js';
import {deliveries} from '../../../server/reminders/tables.js';
import {createApiClient, fileForm} from '../../apiClient.js';
import {certificatePdf} from '../../sampleDocuments/certificate.js';
import {startBusiness} from '../business.js';
import {until} from '../until.js';

/** The title of every document and expense that the team has. */
export const CONFIDENTIAL = 'Confidential';

export const newAddress = () => `${randomUUID()}@harbor.example`;

export const pdf = await certificatePdf();

export const sheetForm = () =>
  fileForm('Title,Expiry date\nLease,2026-01-31\n', 'dates.csv');

/**
 * A workspace with everyone who might call a route, and a way to make a fresh
 * record of each kind. Documents and expenses are assigned to `member`.
 */
export async function startTeam(server) {
  const business = await startBusiness(server);
  const {id, owner, company, addPerson} = business;
  const member = await addPerson('member');
  const visitor = createApiClient(server.url);
  const callers = {
    owner,
    manager: await addPerson('manager'),
    member,
    otherMember: await addPerson('member'),
    viewer: await addPerson('viewer'),
    outsider: (await startBusiness(server, {name: 'Elsewhere'})).owner,
    visitor,
  };

  const fileKey = await owner.upload(pdf, 'licence.pdf');
  const assigned = {title: CONFIDENTIAL, responsibleUid: member.uid};
  const fresh = {
    document: () =>
      business.addDocument({
        ...assigned,
        expiryDate: '2025-03-20',
        renewalCost: '500',
        fileKeys: [fileKey],
      }),
    renewedDocument: async () =>
      owner.post(`/documents/${(await fresh.document()).id}/renew`, {
        expiryDate: '2026-03-20',
      }),
    expense: () => business.addExpense(assigned),
    link: async () =>
      owner.post(`/documents/${(await fresh.document()).id}/links`),
    paper: () => owner.post('/papers', {fileKey}),
    import: () => owner.post('/imports', sheetForm()),
    company: () => owner.post('/companies', {name: 'Northline'}),
    branch: () =>
      owner.post('/branches', {companyId: company.id, name: randomUUID()}),
    category: () =>
      owner.post('/categories', {name: randomUUID(), kind: 'expense'}),
    colleague: () =>
      owner.post('/members', {email: newAddress(), role: 'member'}),
    async notification() {
      const context = {
        ...server.services,
        workspace: {id},
        now: server.clock.now(),
      };
      await notify(context, [{uid: member.uid, kind: 'test'}]);
      return (await member.get('/notifications')).items[0];
    },
    /** As if the member had just been sent the item's first reminder. */
    async reminderUrl(item) {
      const context = await asMember(
        {...server.services, uid: member.uid, now: server.clock.now()},
        id,
      );
      const [{step}] = await stepsWhere(
        context,
        or(eq(documents.id, item.id), eq(expenses.id, item.id)),
      );
      const delivery = await insertRecord(
        context,
        deliveries,
        newDelivery(context, {member, channel: 'inApp', step}),
      );
      return reminderUrl(context, {delivery, item});
    },
    async invitation() {
      const inviter = await startBusiness(server);
      await inviter.owner.post('/members', {
        email: member.email,
        role: 'viewer',
      });
      return (await member.list('/invitations')).at(-1);
    },
    async code() {
      const email = newAddress();
      await visitor.post('/auth/code', {email});
      return {email, code: server.mailbox.lastCodeFor(email)};
    },
    session: async () => visitor.post('/auth/verify', await fresh.code()),
  };

  const document = await fresh.document();
  await fresh.expense();
  await fresh.notification();
  await owner.post('/messages', {threadId: document.id, text: CONFIDENTIAL});
  const scan = await owner.post('/scans', {fileKey});
  for (const path of [
    `/scans/${scan.id}/pages/1`,
    `/files/${fileKey}/thumbnail`,
  ]) {
    await until(async () => (await owner.call('GET', path)).status === 200);
  }
  const branch = await fresh.branch();
  return {...business, server, callers, fresh, fileKey, scan, document, branch};
}

/** Calls a route, such as 'GET /documents/:id', with {params, query, body, headers}. */
export function send(caller, route, {params, query = {}, body, headers}) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(params[name]),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map(each => [name, each]),
  );
  return caller.call(
    method,
    `${path}?${new URLSearchParams(pairs)}`,
    body,
    headers,
  );
}
