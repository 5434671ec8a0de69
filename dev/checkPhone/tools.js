import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const PLATFORMS = ['ios', 'android'];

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

const run = (command, args, tempFolder) =>
  promisify(execFile)(command, args, {
    cwd: ROOT,
    // Windows reads TEMP.
    env: {...process.env, TMPDIR: tempFolder, TEMP: tempFolder},
    maxBuffer: Infinity,
  });

export const runHermesCompiler = (args, tempFolder) =>
  run(HERMESC, args, tempFolder);

export const runReactNative = (args, tempFolder) =>
  run(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    tempFolder,
  );
