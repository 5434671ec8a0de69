import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build} from 'vite';
import {certificatePdf} from '../../dev/sampleDocuments/certificate.js';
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

/** Presses every control. Gives the `faults`, and the routes left `unreached`. */
export async function walkApp({page, server, language, testInfo}) {
  const restore = await takeSnapshot(server, testInfo.outputPath('files'));
  await page.exposeFunction('restoreServer', restore);
  await inject(page, 'wording', `../../src/locales/${language}/index.js`);
  await inject(page, 'walker', 'page/main.js');

  const {faults, pressed, reached, unreached, presses, restarts} =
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
  return {faults: faults.map(describeFault), unreached};
}
