// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import {execFile} from 'node:child_process';
import {mkdtemp, readFile, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

const ROOT = path.resolve(import.meta.dirname, '..');
const PLATFORMS = ['ios', 'android'];
const UNSHIPPED_FOLDERS = ['dev', 'server', 'e2e', 'bench'];
const HERMESC_OF_SYSTEM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC = path.join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_OF_SYSTEM[process.platform],
);

const tempFolder = await mkdtemp(path.join(tmpdir(), 'foredue-phone-'));

const run = (command, args) =>
  promisify(execFile)(command, args, {
    cwd: ROOT,
    env: {...process.env, TMPDIR: tempFolder},
    maxBuffer: Infinity,
  });

const runReactNative = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

async function checkAutolinking() {
  const {stdout} = await runReactNative('config');
  const {project, dependencies} = JSON.parse(stdout);
  for (const platform of PLATFORMS) {
    if (!project[platform]) {
      throw new Error(`React Native finds no ${platform} project.`);
    }
  }
  console.log(
    `Autolinking finds ${Object.keys(dependencies).length} native libraries.`,
  );
}

async function checkCodegen() {
  // iOS only: for Android, codegen writes into node_modules whatever it is told.
  await runReactNative(
    'codegen',
    '--platform=ios',
    `--outputPath=${tempFolder}`,
  );
  console.log('Codegen runs.');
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

async function checkReleaseBundle(platform) {
  const bundle = path.join(tempFolder, `${platform}.js`);
  const sourceMap = `${bundle}.map`;
  const bytecode = `${bundle}.hbc`;

  // Not minified, as when Gradle and Xcode bundle for Hermes.
  await runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${path.join(tempFolder, `${platform}-assets`)}`,
  );
  await checkOnlyShippedCode(sourceMap);
  // With its debug data in a source map, as in a release, the size is true.
  await run(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecode,
    bundle,
  ]);

  const {size} = await stat(bytecode);
  console.log(
    `The ${platform} bundle is ${(size / 1e6).toFixed(2)} MB of Hermes bytecode.`,
  );
}

try {
  await checkAutolinking();
  await checkCodegen();
  for (const platform of PLATFORMS) {
    await checkReleaseBundle(platform);
  }
} catch (error) {
  console.error(error.stdout ?? '', error.message);
  process.exitCode = 1;
} finally {
  await rm(tempFolder, {recursive: true, force: true});
}
