import {HAS_S3_SERVER} from './buckets.js';
import {shareTestServer} from './sharedServer.js';

/** A file's shared server: on a folder, and under `npm run test:s3` on a bucket. */
export const shareFileServer = options =>
  shareTestServer({...options, hasBucket: HAS_S3_SERVER});
