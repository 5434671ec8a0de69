import {createHash} from 'node:crypto';
import {mkdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {ROOT, runHermesCompiler, runReactNative} from './tools.js';

const UNSHIPPED_FOLDERS = ['dev', 'server', 'e2e', 'bench'];

/** Metro's cache doesn't notice other Babel settings or plugins, so each set has its own. */
async function makeCacheFolder() {
  const key = createHash('sha256')
    .update(await readFile(path.join(ROOT, 'babel.config.js')))
    .update(await readFile(path.join(ROOT, 'package-lock.json')))
    .digest('hex')
    .slice(0, 12);
  const folder = path.join(ROOT, 'node_modules/.cache/check-phone', key);
  await mkdir(folder, {recursive: true});
  return folder;
}

async function checkOnlyShippedCode(sourceMap) {
  const {sources} = JSON.parse(await readFile(sourceMap, 'utf8'));
  const strays = sources
    .map(source => path.relative(ROOT, path.resolve(ROOT, source)))
    .filter(source => UNSHIPPED_FOLDERS.includes(source.split(path.sep)[0]));
  if (strays.length > 0) {
    throw new Error(`These must not ship in the app:\n${strays.join('\n')}`);
  }
}

/** Gives the bundle's path. */
export async function makeReleaseBundle(platform, tempFolder) {
  const bundle = path.join(tempFolder, `${platform}.js`);
  const sourceMap = `${bundle}.map`;

  // Not minified, as when Gradle and Xcode bundle for Hermes.
  await runReactNative(
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      '--max-workers=2',
      `--bundle-output=${bundle}`,
      `--sourcemap-output=${sourceMap}`,
      `--assets-dest=${path.join(tempFolder, `${platform}-assets`)}`,
    ],
    await makeCacheFolder(),
  );
  await checkOnlyShippedCode(sourceMap);
  return bundle;
}

export async function checkBytecode(platform, bundle) {
  const bytecode = `${bundle}.hbc`;
  // With its debug data in a source map, as in a release, the size is true.
  await runHermesCompiler(
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecode,
      bundle,
    ],
    path.dirname(bundle),
  );

  const {size} = await stat(bytecode);
  console.log(
    `The ${platform} bundle is ${(size / 1e6).toFixed(2)} MB of Hermes bytecode.`,
  );
}
