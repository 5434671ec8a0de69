import {expect, test as base} from '@playwright/test';
import {preview} from 'vite';
import {previewConfig} from '../../dev/preview/viteConfig.js';
import {startBusiness} from '../../dev/testing/business.js';
import {createEmptier} from '../../dev/testing/emptying.js';
import {startTestServer} from '../../dev/testing/testServer.js';
import {startSession} from '../../server/auth/sessions.js';
import {BUILT_PREVIEW} from './buildPreview.js';
import {phoneOn} from './phone.js';

const A_PHONE = {
  viewport: {width: 390, height: 844},
  locale: 'en-GB',
  timezoneId: 'UTC',
  reducedMotion: 'reduce',
};

// Vite would gzip the whole app again for every phone that opens it.
const UNCOMPRESSED = {
  name: 'uncompressed',
  configurePreviewServer({middlewares}) {
    middlewares.use((request, _response, next) => {
      delete request.headers['accept-encoding'];
      next();
    });
  },
};

/** What a phone's storage holds once the person has signed in on it. */
async function signedInState({services, clock}, origin, {email}) {
  const now = clock.now();
  const pair = await startSession({...services, now}, email);
  const value = JSON.stringify({...pair, receivedAt: now.getTime()});
  return {
    cookies: [],
    origins: [{origin, localStorage: [{name: 'keychain:tokens', value}]}],
  };
}

export {expect};

// Each journey finds its worker's server empty. It is 1 March 2025, 09:00.
export const test = base.extend({
  workerServer: [
    // Playwright reads a fixture's needs from this pattern, so it must be there.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startTestServer({readsFiles: true});
      await provide({server, empty: createEmptier(server)});
      await server.stop();
    },
    {scope: 'worker'},
  ],

  async server({workerServer: {server, empty}}, provide) {
    await empty();
    await provide(server);
  },

  business: async ({server}, provide) => provide(await startBusiness(server)),

  /** `openPhone(person, options)` starts the app, signed in if there is a person. */
  async openPhone({browser, server}, provide) {
    const site = await preview({
      ...previewConfig({apiUrl: server.url}),
      plugins: [UNCOMPRESSED],
      build: BUILT_PREVIEW,
      preview: {port: 0},
    });
    const {origin} = new URL(site.resolvedUrls.local[0]);
    const contexts = [];
    const crashes = [];

    await provide(async (person, options) => {
      const storageState = person
        ? await signedInState(server, origin, person)
        : undefined;
      const context = await browser.newContext({
        ...A_PHONE,
        storageState,
        ...options,
      });
      contexts.push(context);
      await context.clock.setSystemTime(server.clock.now());
      const page = await context.newPage();
      page.on('pageerror', error => crashes.push(error.stack));
      await page.goto(origin);
      await page.getByRole('button').first().waitFor();
      return phoneOn(page);
    });

    await Promise.all(contexts.map(context => context.close()));
    await site.close();
    expect(crashes).toEqual([]);
  },
});
