// `npm test [-- server app journeys]`: the three runners, side by side. Each
// one's output is printed whole when it ends.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {range} from 'es-toolkit';
import pMap from 'p-map';

const SERVER_SHARDS = 3;

const serverTests = ['domain', 'server', 'dev'].flatMap(folder =>
  readdirSync(folder, {recursive: true})
    .filter(file => file.endsWith('.test.js') && !file.includes('node_modules'))
    .map(file => path.join(folder, file)),
);

// The longest come first.
const RUNS = {
  journeys: [
    [
      'node_modules/@playwright/test/cli.js',
      'test',
      '--config=e2e/playwright.config.js',
    ],
  ],
  app: [['node_modules/jest/bin/jest.js']],
  server: range(SERVER_SHARDS).map(shard => [
    '--test-reporter=spec',
    'dev/testing/runShard.js',
    ...serverTests.filter((_, place) => place % SERVER_SHARDS === shard),
  ]),
};

async function run({name, args}) {
  const startedAt = performance.now();
  const child = spawn(process.execPath, args, {
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output = [];
  child.stdout.on('data', part => output.push(part));
  child.stderr.on('data', part => output.push(part));
  const [code] = await once(child, 'close');
  process.stdout.write(Buffer.concat(output));
  return {
    name,
    passed: code === 0,
    seconds: Math.round((performance.now() - startedAt) / 1000),
  };
}

const names =
  process.argv.length > 2 ? process.argv.slice(2) : Object.keys(RUNS);
const outcomes = await pMap(
  names.flatMap(name => RUNS[name].map(args => ({name, args}))),
  run,
  {concurrency: Math.min(availableParallelism(), 3)},
);
console.table(outcomes);
process.exitCode = outcomes.every(({passed}) => passed) ? 0 : 1;
