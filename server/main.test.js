// The production entry and set-plan, run as the processes that they are.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {addDays, todayIn} from '@foredue/domain/dates';
import {createApiClient} from '../dev/apiClient.js';
import {whileRefusingConnections} from '../dev/databases.js';
import {startBusiness} from '../dev/testing/business.js';
import {
  documentIdsIn,
  reminderEmailsTo,
  remindersInInbox,
} from '../dev/testing/reminders.js';
import {middayTimeZone, startDeployment} from '../dev/testing/serverProcess.js';
import {until} from '../dev/testing/until.js';

const deployment = await startDeployment();
const {mailbox, settings} = deployment;
let server = await deployment.startProcess();
after(deployment.stop);

const timeZone = middayTimeZone();
const DUE_TODAY = {expiryDate: addDays(todayIn(timeZone, new Date()), 7)};

const runScript = (args, env) =>
  promisify(execFile)(process.execPath, args, {cwd: import.meta.dirname, env});

test('the server names every setting that is missing, and does not start', async () => {
  await assert.rejects(
    runScript(['main.js'], {JWT_SECRET: 'short', MAIL_FROM: ''}),
    {
      code: 1,
      stderr:
        'Foredue cannot start: DATABASE_URL is missing; JWT_SECRET must be at least 32 characters long; SMTP_URL is missing; MAIL_FROM is missing; PUBLIC_URL is missing; FILES_DIR is missing.\n',
    },
  );
});

test('a made-up purchase is refused, even one that the fake store would confirm', async () => {
  const {owner} = await startBusiness(server, {planId: 'free'});
  await assert.rejects(
    owner.post('/plan/purchases', {purchaseId: 'fake.business.1'}),
    /403.*purchases_unavailable/,
  );
});

test('set-plan puts a workspace on a plan', async () => {
  const {id, owner} = await startBusiness(server, {planId: 'free'});
  const {stdout} = await runScript(['setPlan.js', id, 'pro'], {
    ...process.env,
    ...settings,
  });
  assert.equal(stdout, 'Harbor Group is on the pro plan.\n');
  assert.equal((await owner.get('/plan')).planId, 'pro');
});

test('set-plan shows its usage when it is not given a workspace and a plan', async () => {
  await assert.rejects(runScript(['setPlan.js', 'gold']), {
    code: 1,
    stderr: /^Usage: .*<free\|pro\|business>/,
  });
});

test('with four server processes', async t => {
  const others = await Promise.all(
    [1, 2, 3].map(() => deployment.startProcess()),
  );
  const all = [server, ...others];

  await t.test(
    'one due reminder makes one email and one inbox entry',
    async () => {
      const {owner, addDocument} = await startBusiness(server, {timeZone});
      await addDocument(DUE_TODAY);
      await Promise.all(Array.from({length: 8}, deployment.sweep));
      await until(() => reminderEmailsTo(deployment, owner).length);
      assert.equal(reminderEmailsTo(deployment, owner).length, 1);
      assert.equal((await remindersInInbox(owner)).length, 1);
    },
  );

  await t.test('an address still gets only five sign-in codes', async () => {
    const email = 'ana@harbor.example';
    for (const {url} of [...all, ...all]) {
      await createApiClient(url).call('POST', '/auth/code', {email});
    }
    assert.equal(mailbox.to(email).length, 5);
  });

  const skip = process.platform === 'win32' && 'Windows has no SIGTERM';
  t.after(() => Promise.all(others.map(({kill}) => kill())));
  await t.test('each ends cleanly on SIGTERM', {skip}, async () => {
    assert.deepEqual(
      await Promise.all(others.map(({stop}) => stop())),
      [0, 0, 0],
    );
  });
});

test('an email that was on the wire at a crash is repeated as it was, with its Message-ID', async () => {
  const {owner, addDocument} = await startBusiness(server, {timeZone});
  const held = mailbox.holdAnswers();
  const licence = await addDocument(DUE_TODAY);
  await deployment.startSweep();
  await held.firstArrival;
  await addDocument(DUE_TODAY);
  await server.kill();
  held.release();
  server = await deployment.startProcess();
  await deployment.sweep();

  const copies = await until(() => {
    const found = reminderEmailsTo(deployment, owner).filter(email =>
      documentIdsIn(email).includes(licence.id),
    );
    return found.length > 1 && found;
  });
  assert.equal(copies[1].messageId, copies[0].messageId);
  assert.equal(copies[1].text, copies[0].text);
});

test('when the database goes away in the middle of a sweep', async t => {
  const {owner, addDocument} = await startBusiness(server, {timeZone});
  const held = mailbox.holdAnswers();
  await addDocument(DUE_TODAY);
  await deployment.startSweep();
  await held.firstArrival;
  await whileRefusingConnections(settings.DATABASE_URL, async () => {
    held.release();
    await until(() => server.log.some(({msg}) => /Failed task/.test(msg)));
    await owner.call('GET', '/me');
  });

  await t.test('the server carries on once it is back', async () => {
    await deployment.sweep();
    assert.equal((await owner.call('GET', '/health')).status, 200);
  });

  await t.test(
    'the log holds none of the values of the queries that failed',
    () => {
      assert.doesNotMatch(JSON.stringify(server.log), /params:/);
    },
  );
});
