import {
  badGateway,
  replyLost,
  requestLost,
  silence,
} from '../../dev/testing/app/network';
import {startPhone} from '../../dev/testing/app/phone';
import {
  SERVER_NOW,
  startBusiness,
  tokensFor,
} from '../../dev/testing/app/server';
import {until} from '../../dev/testing/until';

const REFRESH = 'POST /auth/refresh';
const AN_HOUR_AGO = SERVER_NOW - 60 * 60_000;

let owner, phone;

const signedInPerson = () => phone.app.session.store.getState().person;
const call = () => phone.app.client.get('/me');
const addWorkspace = () =>
  owner.post('/workspaces', {name: 'Side', currency: 'USD', timeZone: 'UTC'});

beforeEach(async () => {
  ({owner} = await startBusiness());
  phone = await startPhone(owner);
  // So that only the test's own calls find a token too old.
  phone.network.treat('/changes', silence);
});

describe('with an access token that the server finds too old', () => {
  beforeEach(async () => {
    await phone.device.tokens.save(await tokensFor(owner, AN_HOUR_AGO));
    // Offline, so that the launch's own calls do not renew it.
    phone.goOffline();
    await phone.restart();
    phone.goOnline();
    await until(phone.app.connection.isOnline);
  });

  test('five calls that get 401 at once share one refresh', async () => {
    const answers = await Promise.all(Array.from({length: 5}, call));

    expect(answers.map(({member}) => member.uid)).toEqual(
      Array(5).fill(owner.uid),
    );
    expect(phone.network.count('GET /me')).toBe(10);
    expect(phone.network.count(REFRESH)).toBe(1);
  });

  test.each([
    ['whose reply is lost', replyLost],
    ['that never arrives', requestLost],
    ['that meets a broken gateway', badGateway],
  ])('a refresh %s signs nobody out, and is repeated', async (_, fate) => {
    phone.network.treat(REFRESH, fate, 1);
    await expect(call()).rejects.toThrow();
    await phone.app.connection.checkIfOffline();

    expect((await call()).member.uid).toBe(owner.uid);
  });

  test('an app that is killed before it stores new tokens stays signed in', async () => {
    const isKilled = phone.killAfter(0);
    call();
    await until(isKilled);
    await phone.restart();

    expect((await call()).member.uid).toBe(owner.uid);
  });

  test('a keychain that cannot store new tokens does not stop the call', async () => {
    jest.spyOn(phone.device.tokens, 'save').mockRejectedValue(new Error());

    expect((await call()).member.uid).toBe(owner.uid);
  });

  test('a refresh token that the server refuses signs the person out', async () => {
    const {refreshToken} = await phone.device.tokens.load();
    await owner.post('/auth/sign-out', {refreshToken});

    await expect(call()).rejects.toMatchObject({code: 'signed_out'});
    expect(await phone.device.tokens.load()).toBeNull();
  });

  test('a refresh that ends during a sign-out does not sign the person back in', async () => {
    const held = phone.network.holdReply(REFRESH);
    const calling = call().catch(error => error.code);
    const finishRefresh = await held;
    const {tokens} = phone.device;
    const {clear} = tokens;
    jest.spyOn(tokens, 'clear').mockImplementationOnce(async () => {
      await clear();
      finishRefresh();
      await phone.app.connection.checkHealth();
    });
    await phone.signOut();

    expect(await calling).toBe('signed_out');
    expect(await tokens.load()).toBeNull();
  });

  test('a switch of workspace outlasts a failing refresh ahead of it', async () => {
    const {id} = await addWorkspace();
    const switching = new Promise(resolve => {
      const failAfterSwitchBegins = () => {
        resolve(phone.app.session.switchWorkspace(id));
        return badGateway();
      };
      phone.network.treat(REFRESH, failAfterSwitchBegins, 1);
    });
    await expect(call()).rejects.toThrow();
    await switching;

    expect(signedInPerson().workspaceId).toBe(id);
  });

  test('a call that began in one workspace is not repeated in the next', async () => {
    const {id} = await addWorkspace();
    const held = phone.network.holdReply('GET /me');
    const calling = call();
    const letRefusalThrough = await held;
    await phone.app.session.switchWorkspace(id);
    letRefusalThrough();

    await expect(calling).rejects.toMatchObject({code: 'signed_out'});
    expect(phone.network.count('GET /me')).toBe(1);
  });
});

describe('with a fresh access token', () => {
  test('it is renewed before it runs out, so no call is refused', async () => {
    jest.setSystemTime(Date.now() + 15 * 60_000);
    await call();

    expect(phone.network.calls.slice(-2)).toEqual([REFRESH, 'GET /me']);
  });

  test('a switch whose reply was lost does not move the person later on', async () => {
    const {id} = await addWorkspace();
    phone.network.treat(REFRESH, replyLost, 1);
    await expect(phone.app.session.switchWorkspace(id)).rejects.toThrow();
    await phone.app.connection.checkIfOffline();
    jest.advanceTimersByTime(15 * 60_000);

    expect((await call()).workspace.id).toBe(owner.workspaceId);
  });

  test('signing out ends the session on the server too', async () => {
    const {refreshToken} = await phone.device.tokens.load();
    const answered = phone.network.holdReply('/auth/sign-out');
    await phone.signOut();
    await answered;

    await expect(owner.post('/auth/refresh', {refreshToken})).rejects.toThrow(
      '401',
    );
  });

  test('signing out works with no signal', async () => {
    phone.goOffline();
    await phone.signOut();

    expect(await phone.device.tokens.load()).toBeNull();
  });

  test('a sign-out with no signal ends the session on the server later', async () => {
    const {refreshToken} = await phone.device.tokens.load();
    phone.goOffline();
    await phone.signOut();
    await phone.restart();
    const answered = phone.network.holdReply('/auth/sign-out');
    phone.goOnline();
    await answered;

    await expect(owner.post('/auth/refresh', {refreshToken})).rejects.toThrow(
      '401',
    );
  });

  test('signing out a second time does no harm', async () => {
    await phone.signOut();

    await expect(phone.signOut()).resolves.toBeUndefined();
  });

  test('nobody is shown as signed out while the keychain still holds their tokens', async () => {
    jest.spyOn(phone.device.tokens, 'clear').mockRejectedValue(new Error());

    await expect(phone.signOut()).rejects.toThrow();
    expect(signedInPerson().uid).toBe(owner.uid);
  });
});
