// What a test of the app can do on the real server, behind the phone's back.
import {until} from '../until';

const {url, backstageUrl, now} = JSON.parse(process.env.FOREDUE_TEST_SERVER);

export const SERVER_URL = url;

/** The server's clock stands still, at 09:00 UTC on 1 March 2025. */
export const SERVER_NOW = Date.parse(now);

async function ask(action, ...details) {
  const response = await fetch(`${backstageUrl}/${action}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json', Connection: 'close'},
    body: JSON.stringify(details),
  });
  const {result, failure} = JSON.parse(await response.text());
  if (failure) {
    throw new Error(failure);
  }
  return result;
}

const VERBS = ['get', 'post', 'patch', 'delete', 'list', 'upload'];

/** A person, {uid, email, workspaceId}, with the calls of dev/apiClient. */
export const withApi = person => ({
  ...person,
  ...Object.fromEntries(
    VERBS.map(verb => [
      verb,
      (...details) => ask('callApi', person, verb, ...details),
    ]),
  ),
});

/** As ../business.js, but its records have the `kind` that the phone gives them. */
export async function startBusiness() {
  const {document, expense, ...business} = await ask('startBusiness');
  const owner = withApi(business.owner);
  const documentWith = fields => ({...document, ...fields});
  const expenseWith = fields => ({...expense, ...fields});
  const add = async (kind, values) => ({
    ...(await owner.post(`/${kind}s`, values)),
    kind,
  });
  return {
    ...business,
    owner,
    documentWith,
    expenseWith,
    addDocument: fields => add('document', documentWith(fields)),
    addDocuments: (length, fieldsAt) =>
      ask(
        'addDocuments',
        business.owner,
        Array.from({length}, (_, place) => documentWith(fieldsAt(place))),
      ),
    addExpense: fields => add('expense', expenseWith(fields)),
    /** The record as the server has it now. */
    read: ({kind = 'document', id}) => owner.get(`/${kind}s/${id}`),
    addPerson: async role => withApi(await ask('addPerson', business.id, role)),
    /** Sweeps until it has had its effect: another test's sweep can be in the way. */
    sweep: (isDone = async () => (await owner.list('/notifications')).length) =>
      until(() => ask('sweep').then(isDone)),
    startImport: csv => ask('startImport', business.owner, csv),
    setPlan: planId => ask('setPlan', business.id, planId),
  };
}

/** What the keychain holds for a person who signed in at that instant. */
export const tokensFor = async ({email}, signedInAt = SERVER_NOW) => ({
  ...(await ask('startSession', email, signedInAt)),
  receivedAt: Date.now(),
});

export const lastCodeFor = email => ask('lastCodeFor', email);

/** The API gives it to nobody. */
export const pushTokenOf = ({uid}) => ask('pushTokenOf', uid);

/** Gives the address of a second server, which holds what release 1.0 stored. */
export const startUpgradedServer = () => ask('startUpgradedServer');

/** From now on the mail server says that there is no such person. */
export const refuseAddress = ({email}) => ask('refuseAddress', email);
