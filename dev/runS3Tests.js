// `npm run test:s3`: the tests of server/files, on buckets in place of folders.
import {spawnSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {HAS_S3_SERVER} from './testing/buckets.js';

const FOLDER = 'server/files';

if (!HAS_S3_SERVER) {
  console.error(
    'Set TEST_S3_URL to http://key:secret@host:port, an S3 server on which buckets may be created.',
  );
  process.exit(1);
}

const tests = readdirSync(FOLDER)
  .filter(file => file.endsWith('.test.js'))
  .map(file => path.join(FOLDER, file));
const {status} = spawnSync(
  process.execPath,
  ['--test-reporter=spec', 'dev/testing/runShard.js', ...tests],
  {stdio: 'inherit'},
);
process.exitCode = status ?? 1;
