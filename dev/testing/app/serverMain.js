// The test server, with a second port through which ./server.js sets scenes.
import {eq} from 'drizzle-orm';
import express from 'express';
import {startSession} from '../../../server/auth/sessions.js';
import {asMember} from '../../../server/core/access/membership.js';
import {withWorkspaceLock} from '../../../server/core/database/locks.js';
import {createDocument} from '../../../server/documents/documents.js';
import {members} from '../../../server/members/tables.js';
import {listen} from '../../../server/start.js';
import {clientFor, fileForm} from '../../apiClient.js';
import {setPlan} from '../../people.js';
import {startBusiness} from '../business.js';
import {restoreRelease1} from '../release1/restore.js';
import {startTestServer} from '../testServer.js';

const server = await startTestServer();
const businesses = new Map();
const servers = [server];

const clientOf = ({email, workspaceId}) =>
  clientFor(server, email, workspaceId);

const ACTIONS = {
  async startBusiness() {
    const business = await startBusiness(server);
    businesses.set(business.id, business);
    const {documentWith, expenseWith} = business;
    return {...business, document: documentWith(), expense: expenseWith()};
  },
  async startUpgradedServer() {
    const upgraded = await startTestServer({restore: restoreRelease1});
    servers.push(upgraded);
    return upgraded.url;
  },
  addPerson: (workspaceId, role) => businesses.get(workspaceId).addPerson(role),
  callApi: async (person, verb, ...details) =>
    (await clientOf(person))[verb](...details),
  /** In one transaction, which is far quicker than a call for each. */
  async addDocuments({uid, workspaceId}, documents) {
    const caller = {...server.services, uid, now: server.clock.now()};
    await withWorkspaceLock(await asMember(caller, workspaceId), async turn => {
      for (const document of documents) {
        await createDocument(turn, {...document, fileKeys: []});
      }
    });
  },
  startSession: (email, now) =>
    startSession({...server.services, now: new Date(now)}, email),

  startImport: async (person, csv) =>
    (await clientOf(person)).post('/imports', fileForm(csv, 'dates.csv')),
  refuseAddress: email => server.mailbox.unknownAddresses.add(email),
  lastCodeFor: email => server.mailbox.lastCodeFor(email),
  async pushTokenOf(uid) {
    const {db} = server.services;
    const [member] = await db
      .select()
      .from(members)
      .where(eq(members.uid, uid));
    return member.pushToken;
  },
  setPlan: (workspaceId, planId) => setPlan(server, workspaceId, planId),
  sweep: server.sweep,
};

async function act({params, body}, response) {
  try {
    response.json({result: await ACTIONS[params.action](...body)});
  } catch (error) {
    response.json({failure: error.message});
  }
}

const backstage = await listen(
  express().post('/:action', express.json(), act),
  {port: 0, host: '127.0.0.1'},
);

// However Jest ends, Ctrl-C included, it disconnects and the database is dropped.
process.on('SIGINT', () => {});
process.once('disconnect', () =>
  Promise.all([backstage.close(), ...servers.map(each => each.stop())]),
);
process.send({
  url: server.url,
  backstageUrl: `http://127.0.0.1:${backstage.port}`,
  now: server.clock.now(),
});
