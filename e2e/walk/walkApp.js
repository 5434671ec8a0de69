import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {mapValues, memoize} from 'es-toolkit';
import {build} from 'vite';
import {certificatePdf} from '../../dev/sampleDocuments/certificate.js';
import {hashOf} from '../../server/core/secrets.js';
import {takeSnapshot} from './snapshot.js';

/** Bundles a module into the page, where its exports become `window[name]`. */
async function inject(page, name, file) {
  const entry = path.join(import.meta.dirname, file);
  const [{output}] = await build({
    configFile: false,
    logLevel: 'error',
    build: {write: false, minify: false, lib: {entry, name, formats: ['iife']}},
  });
  await page.addScriptTag({content: output[0].code});
}

const describeFault = fault =>
  `${fault.path}\n${fault.problem}\nEvery press since the app opened: ${fault.trail}`;

/** A walk has the same two files read many times, and once each is enough. */
function rememberReadings({services}) {
  const {read, readText} = services.reader;
  const getCacheKey = ({bytes, files = [{bytes}], purpose}) =>
    [purpose, ...files.map(file => hashOf(file.bytes))].join();
  Object.assign(
    services.reader,
    mapValues({read, readText}, call => memoize(call, {getCacheKey})),
  );
}

/** Presses every control. Gives the `faults`, and the routes left `unreached`. */
export async function walkApp({page, server, language, testInfo}) {
  rememberReadings(server);
  const restore = await takeSnapshot(server, testInfo.outputPath('files'));
  await page.exposeFunction('restoreServer', restore);
  await inject(page, 'wording', `../../src/locales/${language}/index.js`);
  await inject(page, 'walker', 'page/main.js');

  const {faults, missed, pressed, reached, unreached, presses, restarts} =
    await page.evaluate(
      pdfBytes => window.walker.walk({wording: window.wording, pdfBytes}),
      [...(await certificatePdf())],
    );

  const lines = pressed.map(({place, name}) => `${place} > ${name}\n`);
  await writeFile(testInfo.outputPath('pressed.txt'), lines.sort().join(''));
  const places = new Set(pressed.map(({place}) => place));
  console.log(
    `${testInfo.title}: ${pressed.length} controls on ${places.size} screens and sheets, in ${reached.length} routes (${presses} presses, ${restarts} restarts)`,
  );
  missed.forEach(each => console.log(`Gone before its press: ${each.path}`));
  return {faults: faults.map(describeFault), unreached};
}
