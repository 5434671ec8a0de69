import {buffer} from 'node:stream/consumers';
import {S3} from '@aws-sdk/client-s3';
import pLimit from 'p-limit';
import {placeOf} from './layout.js';

const STREAMS_IN_MEMORY = 8;

// A download holds its socket for as long as the phone takes. With the SDK's
// limit, 50 slow phones would hold up every other file.
const AGENT = {maxSockets: Infinity};

export const connectS3 = settings =>
  new S3({
    endpoint: settings.S3_ENDPOINT,
    forcePathStyle: Boolean(settings.S3_ENDPOINT),
    region: settings.S3_REGION,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    // Not every service takes the optional checksums. The signature covers the body.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // `withFileStore` tries again, for a folder too.
    maxAttempts: 1,
    requestHandler: {
      httpAgent: AGENT,
      httpsAgent: AGENT,
      connectionTimeout: 5000,
      // This runs until the answer starts.
      requestTimeout: 30_000,
      throwOnRequestTimeout: true,
      // This must outlast a slow phone's pauses.
      socketTimeout: 5 * 60_000,
    },
  });

/** The file store, in an S3 bucket. */
export function createBucketStore(settings) {
  const s3 = connectS3(settings);
  const Bucket = settings.S3_BUCKET;
  const objectOf = (key, part) => ({Bucket, Key: `${placeOf(key)}/${part}`});
  const fewAtATime = pLimit(STREAMS_IN_MEMORY);

  return {
    async write(key, part, content) {
      // S3 must be told the length first.
      const put = async () =>
        s3.putObject({...objectOf(key, part), Body: await buffer(content)});
      await (Array.isArray(content) ? put() : fewAtATime(put));
    },
    async read(key, part) {
      const {Body} = await s3.getObject(objectOf(key, part));
      return Body;
    },
    async remove(key) {
      const {Contents = []} = await s3.listObjectsV2({
        Bucket,
        Prefix: `${placeOf(key)}/`,
      });
      await Promise.all(
        Contents.map(({Key}) => s3.deleteObject({Bucket, Key})),
      );
    },
  };
}
