// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {startTestServer} from '../testing/testServer.js';
import {checkBytecode, makeReleaseBundle} from './bundles.js';
import {runJourney} from './journey.js';
import {checkAutolinking, checkCodegen} from './nativeProjects.js';
import {PLATFORMS} from './tools.js';

const server = await startTestServer({readsFiles: true});
const tempFolder = await mkdtemp(path.join(tmpdir(), 'foredue-phone-'));

function report(error) {
  console.error(error.stdout ?? '', error.message, error.cause ?? '');
  process.exitCode = 1;
}

/** Lets each one finish, so that nothing is cleaned up under a check that still runs. */
const together = checks =>
  Promise.all(checks.map(check => check.catch(report)));

async function checkJourney(platform, bundle) {
  // The app reads this computer's clock, so the server's must agree with it.
  server.clock.set(new Date());
  try {
    await runJourney({platform, bundle, server});
  } catch (cause) {
    throw new Error(`The ${platform} bundle fails when it runs.`, {cause});
  }
  console.log(`The ${platform} bundle runs from sign-in to an alert's tap.`);
}

async function checkPlatform(platform) {
  const bundle = await makeReleaseBundle(platform, tempFolder);
  await together([
    checkBytecode(platform, bundle),
    checkJourney(platform, bundle),
  ]);
}

await together([
  checkAutolinking(tempFolder),
  checkCodegen(tempFolder),
  ...PLATFORMS.map(checkPlatform),
]);
await server.stop();
await rm(tempFolder, {recursive: true, force: true});
